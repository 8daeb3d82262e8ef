import type { Batch } from '@/domain/batch';
import type { Place } from '@/domain/records';
import { type Fields, isValue, type Kind } from '@/domain/records/kind';
import { hasTime, offsetOf } from '@/domain/time';

import { secondsAheadAt, wallSecondsOf } from '../../clock';

// A print stands for something that a file said. Logs keep them, so they must never change.

const ALPHABET = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz-_'].map(
  (letter) => letter.charCodeAt(0),
);
/** A print's start says which thing it stands for, and the rest what was said of it. */
const IDENTITY_LENGTH = 7;
const PRINT_LENGTH = 10;

// The hash's two halves. In plain variables each step would make a number on the heap.
const state = new Int32Array(2);

function mix(value: number): void {
  const left = Math.imul(state[0]! ^ value, 0x2c1b3c6d);
  const right = Math.imul(state[1]! + value + 1, 0x297a2d39);
  state[0] = left ^ (left >>> 15);
  state[1] = right ^ (right >>> 13);
}

function feed(value: unknown): void {
  if (typeof value === 'number') return mix(Math.round(value * 1000));
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  for (let at = 0; at < text.length; at++) mix(text.charCodeAt(at));
  mix(0);
}

function begin(): void {
  state.fill(1);
}

const letter = (bits: number, nth: number): number => ALPHABET[(bits >>> (nth * 6)) & 63]!;

/** The print whose identity is `one` and `two`, and whose details are what was fed since. */
const spelt = (one: number, two: number): string =>
  // prettier-ignore
  String.fromCharCode(
    letter(one, 0), letter(one, 1), letter(one, 2), letter(one, 3), letter(one, 4),
    letter(two, 0), letter(two, 1),
    letter(state[0]!, 0), letter(state[0]!, 1), letter(state[0]!, 2),
  );

/** The print of a field's value, a line of notes, or a way to know a batch. */
export function printOf(...parts: unknown[]): string {
  begin();
  parts.forEach(feed);
  const [one, two] = [state[0]!, state[1]!];
  mix(1);
  return spelt(one, two);
}

/** A time on the file's own clock, which is the same wherever the phone is. */
export function secondsOf(when: string, isInstant: boolean | undefined): number {
  return wallSecondsOf(when) - (isInstant && hasTime(when) ? secondsAheadAt(offsetOf(when)) : 0);
}

/** Beside its time, if it has one, what makes a record the same one when a file has it again. */
const IDENTITIES: Partial<Record<Place, string[]>> = {
  readings: ['sg'],
  journal: ['note'],
  // A file's tasting has no date of its own.
  tastings: ['rating', 'note'],
  takings: [],
};

const TIMES = ['takenAt', 'tastedOn'];

export const identityFieldsOf = (place: Place, { namedBy }: Kind): string[] =>
  IDENTITIES[place] ?? (namedBy ? [namedBy] : []);

/** Makes the prints of one list of a draft. */
export function recordPrinter(
  place: Place,
  kind: Kind,
  hasInstants?: boolean,
): (record: Fields) => string {
  const identity = identityFieldsOf(place, kind);
  const details = Object.keys(kind.fields).filter(
    (key) => isValue(kind.fields[key]!) && !TIMES.includes(key) && !identity.includes(key),
  );
  begin();
  feed(place);
  const [left, right] = [state[0]!, state[1]!];
  return (record) => {
    state[0] = left;
    state[1] = right;
    const when = record.takenAt as string | null | undefined;
    // An OG or FG only borrows its date, which can come later or change.
    const isBorrowed = !hasTime(when ?? '') && (record.role === 'og' || record.role === 'fg');
    if (isBorrowed) feed(record.role);
    else mix(when ? secondsOf(when, hasInstants) : 0);
    for (let at = 0; at < identity.length; at++) feed(record[identity[at]!] ?? '');
    mix(0);
    const one = state[0];
    const two = state[1];
    if (isBorrowed) mix(when ? 1 : 0);
    for (let at = 0; at < details.length; at++) {
      const value = record[details[at]!];
      if (value != null && value !== 'none') feed(value);
    }
    return spelt(one, two);
  };
}

/** What earlier imports brought to a batch. Each print stands for one thing, and is taken once. */
export class Seen {
  private readonly counts = new Map<string, number>();

  constructor({ origins }: Pick<Batch, 'origins'>) {
    for (const run of (origins ?? []).flatMap(({ seen }) => seen)) {
      for (let at = 0; at < run.length; at += PRINT_LENGTH) {
        this.count(run.slice(at, at + PRINT_LENGTH), 1);
        this.count(run.slice(at, at + IDENTITY_LENGTH), 1);
      }
    }
  }

  private count(key: string, change: number): boolean {
    const count = (this.counts.get(key) ?? 0) + change;
    if (count >= 0) this.counts.set(key, count);
    return count >= 0;
  }

  has(print: string): boolean {
    return this.counts.has(print);
  }

  /** Whether this very thing was brought. */
  take(print: string): boolean {
    if (!this.count(print, -1)) return false;
    this.takeAlike(print);
    return true;
  }

  /** Whether it was brought with other details. */
  takeAlike(print: string): boolean {
    return this.count(print.slice(0, IDENTITY_LENGTH), -1);
  }
}
