import { Deflate } from 'pako';

import { joined, sizeOf, textStream } from '../pieces';

import { GZIP_HEADER, GZIP_TRAILER_LENGTH, littleEndian, SIGNATURES } from './zip-directory';

const VERSION = 20;
const DEFLATE = 8;
// 1 January 1980, the earliest that a zip can say, so that the same log gives the same bytes.
const PACKED_ON = 0x00210000;

interface Packed {
  pieces: Uint8Array[];
  checksum: number;
  unpackedSize: number;
}

/** One file of a zip, packed as its text comes. Any number can be written side by side. */
export interface Part {
  write(text: string): void;
  end(): Packed;
}

export function newPart(start: string): Part {
  const pieces: Uint8Array[] = [];
  // Only the classic hash allows a small table, and the whole table is gone over for each 32 KB.
  const packer = new Deflate({
    gzip: true,
    level: 1,
    memLevel: 6,
    legacyHash: true,
    chunkSize: 2 ** 17,
  });
  packer.onData = (piece) => pieces.push(piece);
  const text = textStream((piece, isLast) => {
    if (!packer.push(piece, isLast)) throw new Error(packer.msg);
  });
  text.write(start);
  return {
    write: text.write,
    end() {
      text.end();
      pieces[0] = pieces[0]!.slice(GZIP_HEADER.length);
      const tail = joined(pieces.splice(-2));
      const trailer = new DataView(tail.buffer, tail.length - GZIP_TRAILER_LENGTH);
      pieces.push(tail.slice(0, -GZIP_TRAILER_LENGTH));
      return {
        pieces,
        checksum: trailer.getUint32(0, true),
        unpackedSize: trailer.getUint32(4, true),
      };
    },
  };
}

/** Ends the parts, and gives the bytes of the zip that holds them. */
export function zipOf(parts: [path: string, part: Part][]): Uint8Array[] {
  let files: Uint8Array[] = [];
  const directory: number[] = [];
  for (const [path, part] of parts) {
    const { pieces, checksum, unpackedSize } = part.end();
    const name = new TextEncoder().encode(path);
    const described = [
      ...littleEndian(2, VERSION, 0, DEFLATE),
      ...littleEndian(4, PACKED_ON, checksum, sizeOf(pieces), unpackedSize),
      ...littleEndian(2, name.length, 0),
    ];
    directory.push(
      ...littleEndian(4, SIGNATURES.entry),
      ...littleEndian(2, VERSION),
      ...described,
      // No comment, disk or attributes, and then where the file starts.
      ...littleEndian(2, 0, 0, 0),
      ...littleEndian(4, 0, sizeOf(files)),
      ...name,
    );
    const header = [...littleEndian(4, SIGNATURES.localHeader), ...described, ...name];
    files = files.concat([new Uint8Array(header)], pieces);
  }
  const end = [
    ...littleEndian(4, SIGNATURES.end),
    ...littleEndian(2, 0, 0, parts.length, parts.length),
    ...littleEndian(4, directory.length, sizeOf(files)),
    ...littleEndian(2, 0),
  ];
  return [...files, new Uint8Array([...directory, ...end])];
}
