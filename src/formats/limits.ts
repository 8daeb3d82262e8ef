import { Refusal } from '@/domain/refusal';

const MEGABYTE = 1024 * 1024;
/** The largest file that is read. */
export const FILE_LIMIT_BYTES = 160 * MEGABYTE;
/** Imports stop here, which leaves a lifetime of notes before a backup would be too large to read. */
export const IMPORT_LIMIT_BYTES = 100 * MEGABYTE;
/** The most that one batch in a backup may take, since it is parsed whole. */
export const BATCH_LIMIT_BYTES = 40 * MEGABYTE;
/** Imports stop here for one batch. */
export const BATCH_IMPORT_LIMIT_BYTES = 25 * MEGABYTE;
/** More than twice as many as imports can bring. */
export const BATCH_COUNT_LIMIT = 400_000;
export const DEPTH_LIMIT = 64;

export const inMegabytes = (bytes: number): string => `${Math.ceil(bytes / MEGABYTE)} MB`;

/** Call it before the file's bytes are read. */
export function checkFileSize(bytes: number, subject = 'This file'): void {
  if (bytes <= FILE_LIMIT_BYTES) return;
  throw new Refusal(
    `${subject} is ${inMegabytes(bytes)}, and the limit is ${inMegabytes(FILE_LIMIT_BYTES)}.`,
  );
}

export function tooDeep(): Refusal {
  return new Refusal(`This file is nested more than ${DEPTH_LIMIT} deep, which is the limit.`);
}

// The least that each takes in a backup, with its ids.
const LEAST_BYTES = { batch: 600, reading: 100 };

/** Refuses, before they fill the memory, more records than an import may bring. */
export function checkRoomFor({
  batches = 0,
  readings = 0,
}: {
  batches?: number;
  readings?: number;
}): void {
  if (batches * LEAST_BYTES.batch + readings * LEAST_BYTES.reading <= IMPORT_LIMIT_BYTES) return;
  throw new Refusal(
    `This file holds too much: the log would grow past ${inMegabytes(IMPORT_LIMIT_BYTES)}, which is the limit for imports.`,
  );
}
