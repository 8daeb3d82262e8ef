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
  /** Null when the brewer closes the picker. */
  pick(): Promise<(IncomingFile & { bytes(): Promise<Uint8Array> }) | null>;
}
