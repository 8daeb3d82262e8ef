import { unzipSync, ZipPassThrough } from 'fflate';

import { Refusal } from '@/domain/refusal';

const PART_LIMIT = 2000;
const DIRECTORY_ENTRY = { signature: 0x02014b50, length: 46, checksumAt: 16 };

/** A zip file, of which nothing is unpacked until it is asked for. */
export interface Archive {
  has(path: string): boolean;
  unpackedSize: number;
  /** Gives each file only once, so that a limit on `unpackedSize` also limits the work. */
  take(path: string): Uint8Array;
}

export const damaged = (): Refusal =>
  new Refusal('This workbook is damaged or incomplete. Save or send it again.');

function unzipped(...args: Parameters<typeof unzipSync>): ReturnType<typeof unzipSync> {
  try {
    return unzipSync(...args);
  } catch {
    throw damaged();
  }
}

// fflate does not verify checksums, and one wrong bit can still unpack, into a wrong digit.
function checksumsIn(zip: Uint8Array, count: number): number[] {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const checksums: number[] = [];
  for (let at = zip.length - DIRECTORY_ENTRY.length; at >= 0 && checksums.length < count; at--) {
    if (view.getUint32(at, true) !== DIRECTORY_ENTRY.signature) continue;
    checksums.push(view.getInt32(at + DIRECTORY_ENTRY.checksumAt, true));
  }
  return checksums;
}

function checksumOf(bytes: Uint8Array): number {
  const counter = new ZipPassThrough('');
  counter.ondata = () => {};
  counter.push(bytes, true);
  return counter.crc | 0;
}

export function openArchive(zip: Uint8Array): Archive {
  const paths = new Set<string>();
  let count = 0;
  let unpackedSize = 0;
  unzipped(zip, {
    filter({ name, originalSize }) {
      paths.add(name);
      count++;
      unpackedSize += originalSize;
      return false;
    },
  });
  if (count > PART_LIMIT)
    throw new Refusal(`This file has more than ${PART_LIMIT} parts, which is the limit.`);
  const checksums = new Set(checksumsIn(zip, count));
  return {
    has: (path) => paths.has(path),
    unpackedSize,
    take(path) {
      const bytes = unzipped(zip, { filter: ({ name }) => name === path && paths.delete(name) })[
        path
      ];
      if (!bytes || !checksums.has(checksumOf(bytes))) throw damaged();
      return bytes;
    },
  };
}
