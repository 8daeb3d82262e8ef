import { Refusal } from '@/domain/refusal';

const MEGABYTE = 1024 * 1024;
export const FILE_LIMIT_BYTES = 100 * MEGABYTE;
export const DEPTH_LIMIT = 64;

/** Call it before the file's bytes are read. */
export function checkFileSize(bytes: number, subject = 'This file'): void {
  if (bytes <= FILE_LIMIT_BYTES) return;
  throw new Refusal(`${subject} is ${Math.ceil(bytes / MEGABYTE)} MB, and the limit is 100 MB.`);
}

export function tooDeep(): Refusal {
  return new Refusal(`This file is nested more than ${DEPTH_LIMIT} deep, which is the limit.`);
}
