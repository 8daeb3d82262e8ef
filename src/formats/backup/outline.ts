import type { Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';

import { DEPTH_LIMIT, tooDeep } from '../limits';

const STRIDE = 256 * 1024;
// A backup spends more characters than this on each value. Denser text, such as `[{},{},…]`,
// takes twenty times its size in memory once parsed.
const LEAST_CHARACTERS_PER_VALUE = 8;
const VALUES_ALWAYS_ALLOWED = 500_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [
  ...'"\\,[]{}',
].map((character) => character.charCodeAt(0));

/** A backup's text, cut so that no single parse is long. */
export interface Outline {
  /** The whole file with an empty list of batches. */
  envelope: string;
  batchCount: number;
  batchText(index: number): string;
}

/** The index of the quote that closes a string, or the text's length if none does. */
function endOfString(text: string, opening: number): number {
  const next = text.indexOf('"', opening + 1);
  if (next >= 0 && text.charCodeAt(next - 1) !== BACKSLASH) return next;
  for (let at = opening + 1; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) return at;
    if (code === BACKSLASH) at++;
  }
  return text.length;
}

class Scan {
  at = 0;
  depth = 0;
  values = 0;
  /** The brackets around the batches, and the commas between them. */
  readonly cuts: number[] = [];
  private isInBatches = false;
  private lastString = 0;

  constructor(private readonly text: string) {}

  advance(): void {
    const { text, cuts } = this;
    const end = Math.min(text.length, this.at + STRIDE);
    let { at, depth, values } = this;
    for (; at < end; at++) {
      const code = text.charCodeAt(at);
      if (code === QUOTE) {
        if (depth === 1) this.lastString = at;
        at = endOfString(text, at);
      } else if (code === COMMA) {
        values++;
        if (depth === 2 && this.isInBatches) cuts.push(at);
      } else if (code === OPEN_LIST || code === OPEN_OBJECT) {
        values++;
        if (++depth > DEPTH_LIMIT) throw tooDeep();
        if (depth === 2 && code === OPEN_LIST && text.startsWith('"batches"', this.lastString)) {
          if (cuts.length > 0) throw new Refusal('batches: must be given once, is given twice');
          this.isInBatches = true;
          cuts.push(at);
        }
      } else if ((code === CLOSE_LIST || code === CLOSE_OBJECT) && --depth === 1) {
        if (this.isInBatches) cuts.push(at);
        this.isInBatches = false;
      }
    }
    Object.assign(this, { at, depth, values });
  }
}

/** One pass over the text, which refuses what is cut off or past a limit before any is parsed. */
export async function outlineOf(text: string, progress: Progress): Promise<Outline> {
  const scan = new Scan(text);
  while (scan.at < text.length) {
    scan.advance();
    if (scan.values > VALUES_ALWAYS_ALLOWED + scan.at / LEAST_CHARACTERS_PER_VALUE) {
      throw new Refusal('This file holds far more values than a brew log of its size can.');
    }
    await progress(Math.min(1, scan.at / text.length));
  }
  if (scan.depth > 0) {
    throw new Refusal('This file is incomplete: it stops before its end. Copy or export it again.');
  }
  const { cuts } = scan;
  const batchText = (index: number): string => text.slice(cuts[index]! + 1, cuts[index + 1]).trim();
  if (cuts[0] === undefined) return { envelope: text, batchCount: 0, batchText };
  return {
    envelope: text.slice(0, cuts[0] + 1) + text.slice(cuts.at(-1)),
    batchCount: cuts.length === 2 && batchText(0) === '' ? 0 : cuts.length - 1,
    batchText,
  };
}
