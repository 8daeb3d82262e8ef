import { ZipPassThrough } from 'fflate';

/** Keeps the size and the CRC-32 of the bytes that are pushed. fflate offers them no other way. */
export function newChecksum(): ZipPassThrough {
  const checksum = new ZipPassThrough('');
  checksum.ondata = () => {};
  return checksum;
}
