import { Zip, ZipDeflate, type ZipInputFile } from 'fflate';

import { textStream } from '../pieces';

// The earliest day that a zip can say, so that the same log always gives the same bytes.
const PACKED_ON = '1980-01-01T12:00:00';

type Packed = Uint8Array<ArrayBuffer>;

/** One file of a zip, packed as its text comes. Any number can be written side by side. */
export interface Part {
  write(text: string): void;
  end(): { packer: ZipDeflate; pieces: Packed[] };
}

export function newPart(start: string): Part {
  const pieces: Packed[] = [];
  const packer = new ZipDeflate('', { level: 1, mem: 3 });
  packer.ondata = (error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  };
  const text = textStream((piece, isLast) => packer.push(piece, isLast));
  text.write(start);
  return {
    write: text.write,
    end() {
      text.end();
      return { packer, pieces };
    },
  };
}

/** Ends the parts, and gives the bytes of the zip that holds them. */
export function zipOf(parts: [path: string, part: Part][]): Uint8Array[] {
  const bytes: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    bytes.push(piece);
  });
  for (const [filename, part] of parts) {
    const { packer, pieces } = part.end();
    const { size, crc, compression, flag } = packer;
    const file: ZipInputFile = { filename, size, crc, compression, flag, mtime: PACKED_ON };
    zip.add(file);
    pieces.forEach((piece, at) => file.ondata!(null, piece, at === pieces.length - 1));
  }
  zip.end();
  return bytes;
}
