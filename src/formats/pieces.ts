import type { Batch } from '@/domain/batch';

/** Writes a file a batch at a time and keeps none of them, so that any log fits in memory. */
export interface LogWriter {
  add(batch: Batch): void;
  /** The file's bytes, in order. */
  finish(): Uint8Array[];
}

const PIECE_LENGTH = 60_000;

interface TextStream {
  write(text: string): void;
  end(): void;
}

/** Gathers small texts, and hands them on as larger pieces of UTF-8. */
export function textStream(onPiece: (piece: Uint8Array, isLast: boolean) => void): TextStream {
  const encoder = new TextEncoder();
  let gathered = '';
  return {
    write(text) {
      gathered += text;
      if (gathered.length < PIECE_LENGTH) return;
      onPiece(encoder.encode(gathered), false);
      gathered = '';
    },
    end: () => onPiece(encoder.encode(gathered), true),
  };
}

export const sizeOf = (pieces: Uint8Array[]): number =>
  pieces.reduce((size, { length }) => size + length, 0);

export function joined(pieces: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sizeOf(pieces));
  let at = 0;
  for (const piece of pieces) {
    bytes.set(piece, at);
    at += piece.length;
  }
  return bytes;
}
