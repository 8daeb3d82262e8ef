import type { IncomingFile } from '@/formats/incoming-file';

export interface OutgoingFile {
  /** With its extension, from which iOS takes the type. */
  name: string;
  mimeType: string;
  /** The content, in order. Text is written as UTF-8. */
  pieces: (string | Uint8Array)[];
}

export interface Files {
  /** Opens the share sheet, or downloads in a browser. Neither says whether the file was saved. */
  share(file: OutgoingFile): Promise<void>;
  /** Deletes the app's own copies of what was last shared and printed. A browser keeps none. */
  eraseCopies?(): void;
  /** Null when the brewer closes the picker. */
  pick(): Promise<IncomingFile | null>;
}

export interface Folder {
  uri: string;
  name: string;
}

export interface SavedFile {
  uri: string;
  md5: string;
}

/** Folders outside the app. Android's leave to use one lasts; that of iOS ends with the app. */
export interface Folders {
  /** Null when the brewer closes the picker. */
  pick(): Promise<Folder | null>;
  /** Throws a `Refusal` if the folder is gone or the leave was taken back. */
  checkReach(folder: Folder): void;
  /** Writes a new file, and reads it back. It replaces none, and leaves none if it fails. */
  save(folder: Folder, file: OutgoingFile): Promise<SavedFile>;
  /** Deletes it only if it still holds what was saved. */
  remove(file: SavedFile): void;
}
