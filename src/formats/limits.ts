import { Refusal } from '@/domain/refusal';

const MEGABYTE = 1024 * 1024;
export const FILE_LIMIT_BYTES = 100 * MEGABYTE;
export const DEPTH_LIMIT = 64;

/** Call it before the file's bytes are read. */
export function checkFileSize(bytes: number): void {
  if (bytes <= FILE_LIMIT_BYTES) return;
  throw new Refusal(`This file is ${Math.ceil(bytes / MEGABYTE)} MB, and the limit is 100 MB.`);
}
