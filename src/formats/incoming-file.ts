import { NO_PROGRESS, type Progress } from '@/domain/progress';

import { joined } from './pieces';

/** A file that the brewer picked or opened. Its size is known before anything is copied or read. */
export interface IncomingFile {
  name: string;
  size: number;
  /** Hands over the content in order, with the share of it read so far. Call it only once. */
  read(take: (piece: Uint8Array, fraction: number) => void | Promise<void>): Promise<void>;
}

/** Small enough for a phone to decode between two frames. */
export const PIECE_BYTES = 256 * 1024;

/** Bytes that are in memory already, as a file. This one can be read again. */
export function fileHolding(bytes: Uint8Array, name = ''): IncomingFile {
  return {
    name,
    size: bytes.length,
    async read(take) {
      for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
        const piece = bytes.subarray(start, start + PIECE_BYTES);
        await take(piece, (start + piece.length) / bytes.length);
      }
    },
  };
}

export async function bytesOf(
  file: IncomingFile,
  progress: Progress = NO_PROGRESS,
): Promise<Uint8Array> {
  // `size` is only what the file's provider says, so the pieces are counted.
  const pieces: Uint8Array[] = [];
  await file.read((piece, fraction) => {
    pieces.push(piece);
    return progress(fraction);
  });
  return joined(pieces);
}

/** The error for bytes that are not UTF-8. `isCutOff` if the only fault is a last letter cut in two. */
type Refuse = (isCutOff: boolean) => Error;

/** Decodes a file as UTF-8, without its byte-order mark. Without `refuse`, bad bytes become "�". */
export async function readText(
  file: IncomingFile,
  take: (text: string, fraction: number) => void | Promise<void>,
  refuse?: Refuse,
): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: refuse !== undefined });
  const decoded = (piece?: Uint8Array): string => {
    try {
      return decoder.decode(piece, { stream: piece !== undefined });
    } catch (error) {
      throw refuse?.(piece === undefined) ?? error;
    }
  };
  await file.read((piece, fraction) => take(decoded(piece), fraction));
  const rest = decoded();
  if (rest !== '') await take(rest, 1);
}

/** What `readText` gives, in one string. */
export async function textOf(
  file: IncomingFile,
  progress: Progress = NO_PROGRESS,
  refuse?: Refuse,
): Promise<string> {
  let whole = '';
  const take = (text: string, fraction: number): ReturnType<Progress> => {
    whole += text;
    return progress(fraction);
  };
  await readText(file, take, refuse);
  return whole;
}
