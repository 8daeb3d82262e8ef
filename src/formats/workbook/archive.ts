import { Inflate, ZipPassThrough } from 'fflate';

import { Refusal } from '@/domain/refusal';

import { type ZipEntry, zipEntries } from './zip-directory';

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
  // One wrong bit can still unpack, into a wrong digit. This is where fflate keeps its CRC-32.
  const counter = new ZipPassThrough('');
  counter.ondata = () => {};
  let slice = packed;
  const inflate = new Inflate((unpacked) => (slice = unpacked));
  for (let at = 0, size = 0; at < packed.length; at += PACKED_SLICE) {
    const isLast = at + PACKED_SLICE >= packed.length;
    slice = packed.subarray(at, at + PACKED_SLICE);
    try {
      if (!isStored) inflate.push(slice, isLast);
    } catch {
      throw damaged();
    }
    counter.push(slice, isLast);
    size += slice.length;
    if (size > unpackedSize || (isLast && counter.crc >>> 0 !== checksum)) throw damaged();
    yield slice;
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
