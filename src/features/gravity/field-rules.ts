import type { Batch, Entry, Env, Instrument, Reading } from '@/domain/batch';
import { sgOfBrix } from '@/domain/brewing-maths';
import type { Display } from '@/domain/display';
import type { Gravity } from '@/domain/gravity';
import {
  type Errors,
  fieldText,
  parseBrix,
  parseGravity,
  parseMoment,
  parseNote,
  parseTemperature,
  parseVolume,
  readChanges,
  unlessBlank,
} from '@/domain/parse';
import { lastInItsMinute } from '@/domain/placing';
import { hasTime, wallClockOf } from '@/domain/time';
import { toStored } from '@/domain/units';

// The rules of the fields that a reading's sheet and an entry's have in common.

type Jotted = Pick<Entry, 'id' | 'takenAt' | 'tempC' | 'tempTyped' | 'note'>;

export interface SheetContext {
  batch: Batch;
  display: Display;
  env: Env;
}

export interface JottedValues {
  temperature: string;
  /** Null until the brewer sets it. */
  time: string | null;
  note: string;
}

export function jottedValuesOf({ tempC, tempTyped, note }: Jotted, display: Display): JottedValues {
  const temperature = fieldText(tempC, display.settings.tempUnit, tempTyped, display);
  return { temperature, time: null, note: note ?? '' };
}

export const timeText = (takenAt: Jotted['takenAt']): string =>
  takenAt && hasTime(takenAt) ? wallClockOf(takenAt) : '';

export function readJotted(
  values: JottedValues,
  own: Jotted & { place: 'readings' | 'journal' },
  { batch, display, env }: SheetContext,
): { changes: Partial<Jotted>; errors: Errors<JottedValues> } {
  return readChanges<JottedValues, Jotted>(values, jottedValuesOf(own, display), {
    temperature(text) {
      const temperature = unlessBlank(text, () => parseTemperature(text, display));
      return { tempC: temperature?.stored, tempTyped: temperature?.typed };
    },
    time(clock) {
      if (clock === null || clock === timeText(own.takenAt)) return {};
      return { takenAt: lastInItsMinute(parseMoment(clock, own.takenAt, env.now()), batch, own) };
    },
    note: (text) => ({ note: parseNote(text) }),
  });
}

export const instrumentOf = ({ refractometer }: Pick<Gravity, 'refractometer'>): Instrument =>
  refractometer ? 'refractometer' : 'hydrometer';

/** What the instrument showed. */
export function gravityText(gravity: Partial<Gravity>, display: Display): string {
  const { sg, sgTyped, hydrometer, refractometer } = gravity;
  return refractometer
    ? display.number(refractometer.brix.toFixed(1))
    : fieldText(hydrometer?.rawSg ?? sg, display.settings.gravityUnit, sgTyped, display);
}

/** Brix is read as plain wort for now: saving it corrects it by the batch's OG. */
export function readGravity(
  text: string,
  instrument: Instrument,
  display: Display,
  wortFactor = display.settings.wortFactor,
): Pick<Gravity, 'sg' | 'sgTyped' | 'refractometer'> {
  if (instrument === 'hydrometer') {
    const { stored, typed } = parseGravity(text, display);
    return { sg: stored, sgTyped: typed, refractometer: undefined };
  }
  const brix = parseBrix(text, display);
  const sg = toStored(sgOfBrix(brix, wortFactor), 'SG');
  return { sg, sgTyped: undefined, refractometer: { brix, wortFactor } };
}

type Addition = NonNullable<Reading['addition']>;

export interface VolumeValues {
  volumeBefore: string;
  volumeAfter: string;
}

export function volumeValuesOf(addition: Reading['addition'], display: Display): VolumeValues {
  const { volumeUnit } = display.settings;
  return {
    volumeBefore: fieldText(addition?.beforeL, volumeUnit, addition?.beforeTyped, display),
    volumeAfter: fieldText(addition?.afterL, volumeUnit, addition?.afterTyped, display),
  };
}

export function readAddition(
  values: VolumeValues,
  original: Reading['addition'],
  display: Display,
): { addition: Addition; errors: Errors<VolumeValues> } {
  const volume = (text: string) => unlessBlank(text, () => parseVolume(text, display));
  const { changes, errors } = readChanges<VolumeValues, Addition>(
    values,
    volumeValuesOf(original, display),
    {
      volumeBefore(text) {
        const { stored, typed } = volume(text) ?? {};
        return { beforeL: stored, beforeTyped: typed };
      },
      volumeAfter(text) {
        const { stored, typed } = volume(text) ?? {};
        return { afterL: stored, afterTyped: typed };
      },
    },
  );
  const addition = { ...original, ...changes };
  const { beforeL, afterL } = addition;
  if (Object.keys(changes).length > 0 && Object.keys(errors).length === 0) {
    if (!beforeL !== !afterL) {
      errors[beforeL ? 'volumeAfter' : 'volumeBefore'] = 'Give both volumes, or neither.';
    } else if (beforeL && afterL && afterL < beforeL) {
      errors.volumeAfter = 'Must not be less than the volume before.';
    }
  }
  return { addition, errors };
}
