import { Zip, ZipDeflate, type ZipInputFile } from 'fflate';

import { textStream } from '../pieces';

// The earliest day that a zip can say, so that the same log always gives the same bytes.
const PACKED_ON = '1980-01-01T12:00:00';

/** One file of a zip, packed as its text comes. Any number can be written side by side. */
export interface Part {
  write(text: string): void;
  endIn(zip: Zip, path: string): void;
}

export function newPart(start: string): Part {
  const pieces: Uint8Array<ArrayBuffer>[] = [];
  const packer = new ZipDeflate('', { level: 1, mem: 3 });
  packer.ondata = (error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  };
  const text = textStream((piece, isLast) => packer.push(piece, isLast));
  text.write(start);
  return {
    write: text.write,
    endIn(zip, filename) {
      text.end();
      const { size, crc, compression } = packer;
      const file: ZipInputFile = { filename, size, crc, compression, mtime: PACKED_ON };
      // A zip that is given its files one after the other needs no turn of the event loop.
      zip.add(file);
      pieces.forEach((piece, at) => file.ondata!(null, piece, at === pieces.length - 1));
    },
  };
}

/** Ends the parts, and gives the bytes of the zip that holds them. */
export function zipOf(parts: [path: string, part: Part][]): Uint8Array[] {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });
  for (const [path, part] of parts) part.endIn(zip, path);
  zip.end();
  return pieces;
}
