import { Inflate } from 'pako';

import { Refusal } from '@/domain/refusal';

import { GZIP_HEADER, littleEndian, type ZipEntry, zipEntries } from './zip-directory';

const PART_LIMIT = 2000;
// A sheet unpacks to some twenty times this.
const PACKED_SLICE = 8192;

/** A zip file, of which nothing is unpacked until it is asked for. */
export interface Archive {
  has(path: string): boolean;
  unpackedSize: number;
  sizeOf(path: string): number;
  /**
   * Unpacks a part a slice at a time, and throws at its end if it was not sound. Each is given only
   * once, so that a limit on `unpackedSize` also limits the work.
   */
  take(path: string): Iterable<Uint8Array>;
}

export const damaged = (): Refusal =>
  new Refusal('This workbook is damaged or incomplete. Save or send it again.');

function* unpack({ isStored, packed, unpackedSize, checksum }: ZipEntry): Generator<Uint8Array> {
  const inflate = new Inflate();
  const slices: Uint8Array[] = [];
  let size = 0;
  inflate.onData = (slice) => {
    if ((size += slice.length) > unpackedSize) throw damaged();
    slices.push(slice);
  };
  const push = (bytes: Uint8Array | number[], isLast = false): void => {
    if (inflate.ended || !inflate.push(new Uint8Array(bytes), isLast)) throw damaged();
  };

  push(GZIP_HEADER);
  for (let at = 0; at < packed.length; at += PACKED_SLICE) {
    const slice = packed.subarray(at, at + PACKED_SLICE);
    const isLast = at + PACKED_SLICE >= packed.length;
    // Deflate's own header for bytes that are not packed.
    if (isStored) push([Number(isLast), ...littleEndian(2, slice.length, ~slice.length)]);
    push(slice);
    // One wrong bit can still unpack, into a wrong digit, and only the checksum shows it.
    if (isLast) push(littleEndian(4, checksum, unpackedSize), true);
    yield* slices.splice(0);
  }
}

function partsOf(zip: Uint8Array): ZipEntry[] {
  const parts: ZipEntry[] = [];
  try {
    for (const part of zipEntries(zip)) if (parts.push(part) > PART_LIMIT) break;
  } catch {
    throw damaged();
  }
  if (parts.length === 0) throw damaged();
  if (parts.length <= PART_LIMIT) return parts;
  throw new Refusal(`This file has more than ${PART_LIMIT} parts, which is the limit.`);
}

export function openArchive(zip: Uint8Array): Archive {
  const parts = partsOf(zip);
  const untaken = new Map(parts.map((part) => [part.path, part]));
  return {
    has: (path) => untaken.has(path),
    unpackedSize: parts.reduce((sum, { unpackedSize }) => sum + unpackedSize, 0),
    sizeOf: (path) => untaken.get(path)?.unpackedSize ?? 0,
    take(path) {
      const part = untaken.get(path);
      if (!part?.packed.length) throw damaged();
      untaken.delete(path);
      return unpack(part);
    },
  };
}
