import { DAY_MS, HOUR_MS } from '@/domain/time';

import type { Inquiry } from '../inquiry';
import type { Answer, DraftReading } from '../types';
import { quoted } from '../values/parser';

import { gapBetween, inTimeOrder, isBeyondError, readingInFile, riseFrom } from './neighbours';
import { suspectsIn } from './suspects';

// In gravity points.
const BIG_RISE = 15;
const NEAR_THE_START = 10;

const REBREW_GAP_MS = 30 * DAY_MS;
/** What comes and goes within this is a logger's noise. */
const SPELL_MS = 12 * HOUR_MS;
const MOST_IN_A_SPELL = 100;
const STRONG_MUST = 1.09;
const MOST_QUESTIONS = 12;

const FEEDING =
  /\b(add|fed|feed|sugar|honey|fruit|juice|syrup|pur[eé]e|zucker|honig|suiker|honing)/i;
const OPTIONS = [
  { value: 'batch', label: 'A new batch' },
  { value: 'addition', label: 'An addition' },
  { value: 'neither', label: 'Neither' },
] as const;

/** The readings within a spell of the one at `at`, going backwards or forwards from it. */
function spellOf(ledger: DraftReading[], at: number, step: 1 | -1): DraftReading[] {
  const spell: DraftReading[] = [];
  for (let next = at + step; ledger[next] && spell.length < MOST_IN_A_SPELL; next += step) {
    if (gapBetween(ledger[at]!, ledger[next]!) >= SPELL_MS) break;
    spell.push(ledger[next]!);
  }
  return spell;
}

/** Whether the gravity steps up at this reading and stays up, unlike after a dip or in a spike. */
function isLasting(ledger: DraftReading[], at: number): boolean {
  const [before, after] = [ledger[at - 1]!, ledger[at]!];
  const isClear = (low: DraftReading, high: DraftReading): boolean =>
    high.sg > low.sg && isBeyondError(riseFrom(low, high));
  const [leading, following] = [spellOf(ledger, at - 1, -1), spellOf(ledger, at, 1)];
  const isUnsteady = (spell: DraftReading[], level: DraftReading): boolean =>
    spell.some((reading) => isBeyondError(riseFrom(level, reading)));
  const endsInNoise =
    at + following.length === ledger.length - 1 &&
    (isUnsteady(following, after) || isUnsteady(leading, before));
  return (
    !endsInNoise &&
    following.every((reading) => isClear(before, reading)) &&
    leading.every((reading) => isClear(reading, after))
  );
}

/** Feeding a mead does not take it back to where it began, as brewing a named beer again does. */
function likelyCause(
  [first, before, after]: [DraftReading, DraftReading, DraftReading],
  isNamed: boolean,
): Answer<'rise'> | undefined {
  if (after.role === 'og' || before.role === 'fg') return 'batch';
  const isBackAtStart = riseFrom(first, after) > -NEAR_THE_START;
  const gap = gapBetween(before, after);
  const isRebrew = gap > REBREW_GAP_MS || (gap >= DAY_MS && isBackAtStart);
  if (!isBackAtStart && FEEDING.test(after.note ?? '')) return 'addition';
  if (isNamed && isRebrew && gap < Infinity) return 'batch';
  return isNamed && first.sg >= STRONG_MUST ? 'addition' : undefined;
}

/**
 * Asks about each big rise in the readings under one name, and marks the additions.
 * Gives each reading that belongs to a later batch, with the count of batches before that one.
 */
export function settleRises(
  readings: DraftReading[],
  { name, isNameless }: { name: string; isNameless: boolean },
  inquiry: Inquiry,
): Map<DraftReading, number> {
  const all = inTimeOrder(readings);
  const suspects = suspectsIn(all);
  const ledger = suspects.size > 0 ? all.filter((reading) => !suspects.has(reading)) : all;
  const starts = new Set<DraftReading>();
  let [first] = ledger;
  let settledAt = first;
  for (let at = 1; first && settledAt && at < ledger.length; at++) {
    const [before, after] = [ledger[at - 1]!, ledger[at]!];
    if (riseFrom(before, after) <= BIG_RISE) continue;
    // Wort rises in the boil, and a hydrometer that is moved takes a while to settle.
    if (gapBetween(settledAt, after) < SPELL_MS || !isLasting(ledger, at)) continue;
    settledAt = after;

    const likely = likelyCause([first, before, after], !isNameless);
    const isOneOfMany = inquiry.questions.size >= MOST_QUESTIONS;
    const rise = `${quoted(name)} rises from ${before.sg.toFixed(3)} to ${readingInFile(after)}`;
    const cause = inquiry.ask({
      key: isOneOfMany ? `rise ${likely}` : `rise ${after.row} ${name}`,
      topic: 'rise',
      text: `${rise}${isOneOfMany ? ', and others may follow' : ''}. Is that a new batch or an addition?`,
      options: [...OPTIONS],
      likely,
    });
    if (cause === 'batch') starts.add((first = after));
    else if (cause === 'addition') after.addition = {};
    else after.nothingAdded = true;
  }

  const later = new Map<DraftReading, number>();
  let count = 0;
  for (const reading of starts.size > 0 ? all : []) {
    if (starts.has(reading)) count++;
    later.set(reading, count);
  }
  return later;
}
