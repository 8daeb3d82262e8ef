import { type Batch, type Instrument, type Step, type StepKind, stepOf } from '@/domain/batch';
import type { Display } from '@/domain/display';
import { gravityIn } from '@/domain/gravity';
import type { Measured } from '@/domain/measurements';
import {
  type Errors,
  fieldText,
  parseMoment,
  parseNote,
  parsePh,
  parseTemperature,
  parseVolume,
  readChanges,
  unlessBlank,
} from '@/domain/parse';
import { type Moment, wallClockOf } from '@/domain/time';
import { clockFor } from '@/domain/timeline';

import { instrumentOf, readGravity } from '../gravity/field-rules';

export type StepValues = Record<Measured | 'time' | 'note', string>;

export interface StepForm {
  batch: Batch;
  kind: StepKind;
  display: Display;
  now(): Moment;
}

/** The instrument that read the step's gravity, or the brewer's usual one if it has none. */
export function instrumentFor(step: Partial<Step> | undefined, { settings }: Display): Instrument {
  return step?.sg == null ? settings.instrument : instrumentOf(step);
}

function gravityTextOf(step: Partial<Step>, display: Display): string {
  const { sg, refractometer } = step;
  if (sg == null) return '';
  const shown = refractometer?.brix.toFixed(1);
  return display.number(shown ?? gravityIn({ ...step, sg }, display.settings.gravityUnit));
}

export function stepValuesOf({ batch, kind, display }: StepForm): StepValues {
  const { tempUnit, volumeUnit } = display.settings;
  const step: Partial<Step> = stepOf(batch, kind) ?? {};
  const { stampedAt, ph } = step;
  return {
    time: stampedAt ? wallClockOf(stampedAt) : '',
    note: step.note ?? '',
    tempC: fieldText(step.tempC, tempUnit, step.tempTyped, display),
    ph: ph == null ? '' : display.number(ph),
    sg: gravityTextOf(step, display),
    volumeL: fieldText(step.volumeL, volumeUnit, step.volumeTyped, display),
  };
}

export function readStep(
  values: StepValues,
  form: StepForm,
): { changes: Partial<Step>; errors: Errors<StepValues> } {
  const { batch, kind, display, now } = form;
  const step = stepOf(batch, kind);
  const noSample = { tempC: undefined, tempTyped: undefined };

  return readChanges<StepValues, Step>(values, stepValuesOf(form), {
    time: (clock) => ({
      stampedAt: unlessBlank(clock, () => parseMoment(clock, clockFor(batch, kind), now())),
    }),
    note: (text) => ({ note: parseNote(text) }),
    tempC(text) {
      const temperature = unlessBlank(text, () => parseTemperature(text, display));
      return { tempC: temperature?.stored, tempTyped: temperature?.typed };
    },
    ph: (text) => ({ ph: unlessBlank(text, () => parsePh(text, display)) }),
    sg(text) {
      const gravity = unlessBlank(text, () =>
        readGravity(text, instrumentFor(step, display), display, step?.refractometer?.wortFactor),
      );
      const { sg, sgTyped, refractometer } = gravity ?? {};
      // A correction for the sample's temperature was made to the old gravity, and goes with it.
      const sample = (step?.hydrometer || !gravity) && noSample;
      return { sg, sgTyped, refractometer, hydrometer: undefined, ...sample };
    },
    volumeL(text) {
      const volume = unlessBlank(text, () => parseVolume(text, display));
      return { volumeL: volume?.stored, volumeTyped: volume?.typed };
    },
  });
}
