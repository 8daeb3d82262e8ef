import { type Batch, type Reading, type Role, stepOf } from '@/domain/batch';
import { correctedForTemperature, SAMPLE_RANGE_C, sgOfBrix } from '@/domain/brewing-maths';
import { riseTo } from '@/domain/rises';
import type { Display } from '@/domain/display';
import { type Edit, saveReading } from '@/domain/edits';
import { unroundedSg } from '@/domain/gravity';
import { ledgerOf, ogReadingOf } from '@/domain/ledger';
import {
  type Errors,
  parseGravity,
  parseMoment,
  parseNote,
  parseNumber,
  parseTemperature,
  readChanges,
  fieldText,
  unlessBlank,
} from '@/domain/parse';
import { Refusal } from '@/domain/refusal';
import type { Instrument } from '@/domain/terms';
import { hasTime, type Moment, wallClockOf } from '@/domain/time';
import { isWithin, SG_RANGE, toStored } from '@/domain/units';

const BRIX_RANGE = { min: 0, max: 45 };

export interface ReadingValues {
  instrument: Instrument;
  gravity: string;
  temperature: string;
  isCorrected: boolean;
  time: string;
  role: Role;
  note: string;
  /** Asked for only when a Brix reading has no OG to be corrected by. */
  og: string;
}

export interface ReadingForm {
  batch: Batch;
  /** The reading to edit. A new one has no gravity yet. */
  original: Omit<Reading, 'sg'> & { sg?: number };
  /** For the OG reading, should the sheet have to ask for one. */
  spareId: string;
  display: Display;
  now(): Moment;
}

export interface ReadingDraft {
  errors: Errors<ReadingValues>;
  needsOg?: boolean;
  /** The reading corrected for a warm or cold sample, where that differs. */
  corrected?: Reading;
  isTooHot?: boolean;
  /** The ledger as Save would leave it. */
  outcome?: { edit: Edit; reading: Reading; previous?: Reading; isLikelySlip: boolean };
}

export function readingValuesOf({ original, display }: ReadingForm): ReadingValues {
  const { gravityUnit, tempUnit, instrument } = display.settings;
  const { sg, sgTyped, hydrometer, refractometer, takenAt } = original;
  return {
    instrument: sg === undefined ? instrument : refractometer ? 'refractometer' : 'hydrometer',
    gravity: refractometer
      ? display.number(refractometer.brix.toFixed(1))
      : fieldText(hydrometer?.rawSg ?? sg, gravityUnit, sgTyped, display),
    temperature: fieldText(original.tempC, tempUnit, original.tempTyped, display),
    isCorrected: !!hydrometer,
    time: takenAt && hasTime(takenAt) ? wallClockOf(takenAt) : '',
    role: original.role,
    note: original.note ?? '',
    og: '',
  };
}

function readFields(
  values: ReadingValues,
  form: ReadingForm,
): { changes: Partial<Reading>; errors: Errors<ReadingValues> } {
  const { original, display, now } = form;
  const untouched: Partial<ReadingValues> = readingValuesOf(form);
  if (original.sg === undefined || values.instrument !== untouched.instrument)
    delete untouched.gravity;

  return readChanges<ReadingValues, Reading>(values, untouched, {
    gravity(text) {
      if (values.instrument === 'hydrometer') {
        const { stored, typed } = parseGravity(text, display);
        return { sg: stored, sgTyped: typed, refractometer: undefined };
      }
      const brix = parseNumber(text, BRIX_RANGE, 1, display);
      const { wortFactor } = original.refractometer ?? display.settings;
      // As plain wort for now: saving it corrects it by the batch's OG.
      const sg = toStored(sgOfBrix(brix, wortFactor), 'SG');
      return { sg, sgTyped: undefined, refractometer: { brix, wortFactor } };
    },
    temperature(text) {
      const temperature = unlessBlank(text, () => parseTemperature(text, display));
      return { tempC: temperature?.stored, tempTyped: temperature?.typed };
    },
    time: (clock) => ({ takenAt: parseMoment(clock, original.takenAt, now()) }),
    role: (role) => ({ role }),
    note: (text) => ({ note: parseNote(text) }),
  });
}

function correctionOf(raw: Reading, { original, display }: ReadingForm): Reading | undefined {
  if (raw.refractometer || raw.tempC == null || !isWithin(raw.tempC, SAMPLE_RANGE_C)) return;
  const { calibration } = original.hydrometer ?? display.settings;
  const sg = toStored(correctedForTemperature(unroundedSg(raw), raw.tempC, calibration), 'SG');
  return sg === raw.sg ? undefined : { ...raw, sg, hydrometer: { rawSg: raw.sg, calibration } };
}

function readOg(
  text: string,
  { batch, spareId, display }: ReadingForm,
): { edit?: Edit; errors: Errors<ReadingValues> } {
  const takenAt = stepOf(batch, 'pitch')?.stampedAt ?? null;
  const { changes, errors } = readChanges<{ og: string }, { edit: Edit }>(
    { og: text },
    {},
    {
      og() {
        const { stored: sg, typed: sgTyped } = parseGravity(text, display);
        return {
          edit: saveReading({ id: spareId, batchId: batch.id, takenAt, sg, sgTyped, role: 'og' }),
        };
      },
    },
  );
  return { edit: changes.edit, errors };
}

function readValues(values: ReadingValues, form: ReadingForm): ReadingDraft {
  const { batch, original } = form;
  const { changes, errors } = readFields(values, form);
  const { hydrometer, ...uncorrected } = original;
  const sg = changes.sg ?? hydrometer?.rawSg ?? original.sg;
  if (sg === undefined || errors.gravity) return { errors };

  const raw: Reading = { ...uncorrected, ...changes, sg };
  const corrected = correctionOf(raw, form);
  const offers = {
    corrected,
    isTooHot: !raw.refractometer && (raw.tempC ?? 0) > SAMPLE_RANGE_C.max,
  };

  if (values.isCorrected && corrected && !isWithin(corrected.sg, SG_RANGE)) {
    const gravity = `Corrected, it would be ${form.display.gravity(corrected)}, which is out of range.`;
    return { errors: { ...errors, gravity }, ...offers };
  }

  const save = saveReading(values.isCorrected && corrected ? corrected : raw);
  const needsOg = !!raw.refractometer && !ogReadingOf(save(batch));
  const og = needsOg ? readOg(values.og, form) : null;
  if (og && !og.edit) return { errors: { ...errors, ...og.errors }, needsOg };

  const edit: Edit = (stored) => save(og?.edit?.(stored) ?? stored);
  const next = edit(batch);

  const ledger = ledgerOf(next);
  const place = ledger.findIndex(({ id }) => id === raw.id);
  const reading = ledger[place] ?? raw;
  const outcome = {
    edit,
    reading,
    previous: ledger[place - 1],
    isLikelySlip: riseTo(next, reading) === 'big',
  };
  return { errors, needsOg, outcome, ...offers };
}

export function readReading(values: ReadingValues, form: ReadingForm): ReadingDraft {
  try {
    return readValues(values, form);
  } catch (error) {
    // A Brix reading, this or another, would be corrected out of range.
    if (!(error instanceof Refusal)) throw error;
    return { errors: { gravity: error.message }, needsOg: values.og !== '' };
  }
}
