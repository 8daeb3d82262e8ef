import type { Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';

import { DEPTH_LIMIT, tooDeep } from '../limits';

const PIECE_LENGTH = 256 * 1024;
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
  /** Runs of whole batches, with commas between them and no brackets around. */
  pieces: string[];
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
  /** The brackets around the batches, and some of the commas between them. */
  readonly cuts: number[] = [];
  private isInBatches = false;
  private lastString = 0;

  constructor(private readonly text: string) {}

  advance(): void {
    const { text, cuts } = this;
    const end = Math.min(text.length, this.at + PIECE_LENGTH);
    let { at, depth, values } = this;
    let wantsCut = true;
    for (; at < end; at++) {
      const code = text.charCodeAt(at);
      if (code === QUOTE) {
        if (depth === 1) this.lastString = at;
        at = endOfString(text, at);
      } else if (code === COMMA) {
        values++;
        if (wantsCut && depth === 2 && this.isInBatches) {
          cuts.push(at);
          wantsCut = false;
        }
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
  const [first, ...rest] = scan.cuts;
  if (first === undefined) return { envelope: text, pieces: [] };
  return {
    envelope: text.slice(0, first + 1) + text.slice(rest.at(-1)),
    pieces: rest.map((cut, index) => text.slice((rest[index - 1] ?? first) + 1, cut)),
  };
}
