import { type Batch, type Step, type StepKind, stepOf } from '@/domain/batch';
import type { Display } from '@/domain/display';
import { gravityIn } from '@/domain/gravity';
import type { Measured } from '@/domain/measurements';
import {
  type Errors,
  fieldText,
  parseGravity,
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

export type StepValues = Record<Measured | 'time' | 'note', string>;

export interface StepForm {
  batch: Batch;
  kind: StepKind;
  display: Display;
  now(): Moment;
}

export function stepValuesOf({ batch, kind, display }: StepForm): StepValues {
  const { tempUnit, gravityUnit, volumeUnit } = display.settings;
  const step: Partial<Step> = stepOf(batch, kind) ?? {};
  const { stampedAt, sg, ph } = step;
  return {
    time: stampedAt ? wallClockOf(stampedAt) : '',
    note: step.note ?? '',
    tempC: fieldText(step.tempC, tempUnit, step.tempTyped, display),
    ph: ph == null ? '' : display.number(ph),
    sg: sg == null ? '' : display.number(gravityIn({ ...step, sg }, gravityUnit)),
    volumeL: fieldText(step.volumeL, volumeUnit, step.volumeTyped, display),
  };
}

export function readStep(
  values: StepValues,
  form: StepForm,
): { changes: Partial<Step>; errors: Errors<StepValues> } {
  const { batch, kind, display, now } = form;
  const wasCorrected = !!stepOf(batch, kind)?.hydrometer;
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
      const gravity = unlessBlank(text, () => parseGravity(text, display));
      // What is typed here is taken as it is, so how the old gravity was read goes with it.
      return {
        sg: gravity?.stored,
        sgTyped: gravity?.typed,
        hydrometer: undefined,
        refractometer: undefined,
        ...((wasCorrected || !gravity) && noSample),
      };
    },
    volumeL(text) {
      const volume = unlessBlank(text, () => parseVolume(text, display));
      return { volumeL: volume?.stored, volumeTyped: volume?.typed };
    },
  });
}
