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

// The least that each takes in a backup, with its ids.
const LEAST_BYTES = { batch: 600, reading: 100 };

/** Refuses, before they fill the memory, more records than any backup could hold. */
export function checkRoomFor({
  batches = 0,
  readings = 0,
}: {
  batches?: number;
  readings?: number;
}): void {
  if (batches * LEAST_BYTES.batch + readings * LEAST_BYTES.reading <= FILE_LIMIT_BYTES) return;
  throw new Refusal(
    'This file holds too much: the log would grow past 100 MB, the largest backup that Restore reads.',
  );
}
