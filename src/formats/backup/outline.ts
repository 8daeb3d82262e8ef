import type { Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';

import { BATCH_COUNT_LIMIT, BATCH_LIMIT_BYTES, DEPTH_LIMIT, inMegabytes, tooDeep } from '../limits';

import { Shelf } from './shelf';

const STRIDE = 256 * 1024;
// A backup spends more characters than this on each value. Denser text, such as `[{},{},…]`,
// takes twenty times its size in memory once parsed.
const LEAST_CHARACTERS_PER_VALUE = 8;
const VALUES_ALWAYS_ALLOWED = 500_000;
const BATCHES_KEY = /[{,]\s*"batches"\s*:\s*$/;
const KEY_REACH = 64;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [
  ...'"\\,[]{}',
].map((character) => character.charCodeAt(0));

/** A backup's text, cut so that no single parse is long. */
export interface Outline {
  /** The whole file with an empty list of batches. */
  envelope: string;
  batches: Shelf;
}

/** The index of the quote that closes a string. Where the text ends first, its length or one more. */
function endOfString(text: string, start: number): number {
  const next = text.indexOf('"', start);
  if (next >= 0 && text.charCodeAt(next - 1) !== BACKSLASH) return next;
  let at = start;
  for (; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) break;
    if (code === BACKSLASH) at++;
  }
  return at;
}

const isDense = (values: number, characters: number): boolean =>
  values > VALUES_ALWAYS_ALLOWED + characters / LEAST_CHARACTERS_PER_VALUE;

export const incomplete = (): Refusal =>
  new Refusal('This file is incomplete: it stops before its end. Copy or export it again.');

/** One pass over JSON in pieces, which refuses what is cut off or past a limit before any is parsed. */
export class Scan {
  private readonly batches = new Shelf();
  private place: 'before' | 'inBatches' | 'after' = 'before';
  private envelope = '';
  private batch = '';
  private tail = '';
  private depth = 0;
  private characters = 0;
  private values = 0;
  private valuesBeforeBatch = 0;
  /** Where a string that the last piece left open goes on: 0, or 1 after a backslash. */
  private stringResumesAt: number | null = null;

  constructor(private readonly batchLimit = BATCH_LIMIT_BYTES) {}

  add(text: string): void {
    let { depth, values } = this;
    let from = 0;
    let at = this.stringResumesAt === null ? 0 : endOfString(text, this.stringResumesAt) + 1;
    for (; at < text.length; at++) {
      const code = text.charCodeAt(at);
      if (code === QUOTE) {
        at = endOfString(text, at + 1);
      } else if (code === COMMA) {
        values++;
        if (depth !== 2 || this.place !== 'inBatches') continue;
        this.endBatch(text.slice(from, at), values);
        from = at + 1;
      } else if (code === OPEN_LIST || code === OPEN_OBJECT) {
        values++;
        if (++depth > DEPTH_LIMIT) throw tooDeep();
        if (depth !== 2 || code !== OPEN_LIST || !this.isAfterBatchesKey(text, at)) continue;
        if (this.place !== 'before')
          throw new Refusal('batches: must be given once, is given twice');
        this.envelope += text.slice(from, at + 1);
        this.place = 'inBatches';
        from = at + 1;
      } else if (code === CLOSE_LIST || code === CLOSE_OBJECT) {
        if (--depth !== 1 || this.place !== 'inBatches') continue;
        const rest = text.slice(from, at);
        if (this.batches.length > 0 || (this.batch + rest).trim()) this.endBatch(rest, values);
        this.place = 'after';
        from = at;
      }
    }
    this.stringResumesAt = at > text.length ? at - text.length - 1 : null;
    this[this.place === 'inBatches' ? 'batch' : 'envelope'] += text.slice(from);
    this.tail = (this.tail + text.slice(-KEY_REACH)).slice(-KEY_REACH);
    this.characters += text.length;
    Object.assign(this, { depth, values });
    this.checkLimits();
  }

  finish(): Outline {
    if (this.depth > 0) throw incomplete();
    return { envelope: this.envelope.trim(), batches: this.batches };
  }

  private isAfterBatchesKey(text: string, at: number): boolean {
    const before = at < KEY_REACH ? this.tail + text.slice(0, at) : text.slice(at - KEY_REACH, at);
    return BATCHES_KEY.test(before);
  }

  private endBatch(rest: string, values: number): void {
    this.batches.add((this.batch + rest).trim());
    this.batch = '';
    this.valuesBeforeBatch = values;
  }

  private checkLimits(): void {
    const { values, batchLimit } = this;
    const limit = (): string => `over ${inMegabytes(batchLimit)}, which is the limit`;
    if (isDense(values, this.characters) || isDense(values - this.valuesBeforeBatch, batchLimit)) {
      throw new Refusal('This file holds far more values than a brew log of its size can.');
    }
    if (this.batches.length > BATCH_COUNT_LIMIT && batchLimit < Infinity) {
      throw new Refusal('batches: are more than 400,000, which is the limit.');
    }
    if (this.batch.length > batchLimit) {
      throw new Refusal(`batches[${this.batches.length}]: is ${limit()} for one batch.`);
    }
    if (this.envelope.length > batchLimit) {
      throw new Refusal(`This file’s JSON is ${limit()} for all but a backup’s batches.`);
    }
  }
}

export async function outlineOf(text: string, progress: Progress): Promise<Outline> {
  const scan = new Scan();
  for (let start = 0; start < text.length; start += STRIDE) {
    scan.add(text.slice(start, start + STRIDE));
    await progress(Math.min(1, (start + STRIDE) / text.length));
  }
  return scan.finish();
}
