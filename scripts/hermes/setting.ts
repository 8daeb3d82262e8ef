// The clock, the ids and the brewers that both engines work with.
import type { Env } from '@/domain/batch';
import { type Display, displayFor } from '@/domain/display';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { dayOf, type Moment } from '@/domain/time';

/** Its ids start afresh, so that one difference does not cause more. */
export function envAt(now: Moment): Env {
  let count = 0;
  return { now: () => now, newId: () => `id${String(++count).padStart(19, '0')}` };
}

/** While the random logs ferment. */
export const NOW = '2026-03-12T18:30:00+01:00';
export const TODAY = dayOf(NOW);

// The desktop VM has no Intl. The app's only use of it here is to spell a day.
Object.assign(globalThis, {
  Intl: {
    DateTimeFormat: class {
      format = (instant: number): string => dayOf(new Date(instant).toISOString());
    },
  },
});

const DISPLAYS = [
  displayFor(DEFAULT_SETTINGS, { tag: 'en-GB', decimalMark: '.' }),
  displayFor(
    { ...DEFAULT_SETTINGS, tempUnit: 'F', volumeUnit: 'usGal', weightUnit: 'oz', clock24: false },
    { tag: 'en-US', decimalMark: '.' },
  ),
  displayFor(
    { ...DEFAULT_SETTINGS, gravityUnit: 'P', brewerName: 'Größenwahn Bräu' },
    { tag: 'de-DE', decimalMark: ',' },
  ),
];

export const nthDisplay = (index: number): Display => DISPLAYS[index % DISPLAYS.length]!;
