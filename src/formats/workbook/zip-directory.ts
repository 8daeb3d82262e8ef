// A zip's table of contents, as PKWARE's APPNOTE lays it down.

export const SIGNATURES = {
  localHeader: 0x04034b50,
  entry: 0x02014b50,
  end: 0x06054b50,
  zip64Locator: 0x07064b50,
};
const LENGTHS = { entry: 46, end: 22, zip64Locator: 20, localHeader: 30, longestComment: 0xffff };
const IN_ZIP64_FIELD = 0xffffffff;
const ZIP64_FIELD = 1;

// pako works out a CRC-32 only for gzip, which is a zip's packed bytes between these two. The
// trailer is the checksum and the unpacked size.
export const GZIP_HEADER = [0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0];
export const GZIP_TRAILER_LENGTH = 8;

/** The bytes of some numbers, each `width` long. */
export const littleEndian = (width: 2 | 4, ...numbers: number[]): number[] =>
  numbers.flatMap((number) => [0, 8, 16, 24].slice(0, width).map((bit) => (number >>> bit) & 0xff));

export interface ZipEntry {
  path: string;
  isStored: boolean;
  checksum: number;
  unpackedSize: number;
  packed: Uint8Array;
}

/** Throws for a zip that is cut off or points outside itself. */
export function* zipEntries(zip: Uint8Array): Generator<ZipEntry> {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const decoder = new TextDecoder();
  const short = (at: number): number => view.getUint16(at, true);
  const long = (at: number): number => view.getUint32(at, true);
  const huge = (at: number): number => long(at) + long(at + 4) * 2 ** 32;

  let end = zip.length - LENGTHS.end;
  const earliestEnd = end - LENGTHS.longestComment;
  while (long(end) !== SIGNATURES.end) if (--end < earliestEnd) throw new RangeError('No end');
  const locator = end - LENGTHS.zip64Locator;
  const isZip64 = long(locator) === SIGNATURES.zip64Locator;

  for (
    let at = isZip64 ? huge(huge(locator + 8) + 48) : long(end + 16);
    long(at) === SIGNATURES.entry;
    at += LENGTHS.entry + short(at + 28) + short(at + 30) + short(at + 32)
  ) {
    const name = at + LENGTHS.entry;
    let field = name + short(at + 28);
    const path = decoder.decode(zip.subarray(name, field));
    const fieldsEnd = field + short(at + 30);
    while (field < fieldsEnd && short(field) !== ZIP64_FIELD) field += 4 + short(field + 2);
    // The Zip64 field holds, in this order, those of the three that the entry had no room for.
    let widened = 0;
    const number = (place: number): number =>
      long(place) === IN_ZIP64_FIELD ? huge(field + 4 + 8 * widened++) : long(place);
    const [unpackedSize, packedSize, header] = [number(at + 24), number(at + 20), number(at + 42)];

    const data = header + LENGTHS.localHeader + short(header + 26) + short(header + 28);
    const packed = zip.subarray(data, data + packedSize);
    yield { path, isStored: short(at + 10) === 0, checksum: long(at + 16), unpackedSize, packed };
  }
}
