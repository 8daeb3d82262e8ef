import type { Instrument, Reading, Role } from '@/domain/batch';
import { correctedForTemperature, SAMPLE_RANGE_C } from '@/domain/brewing-maths';
import type { Display } from '@/domain/display';
import { type Edit, fileAsPreBoil, saveReading } from '@/domain/edits';
import { unroundedSg } from '@/domain/gravity';
import { ledgerOf, ogReadingOf } from '@/domain/ledger';
import { type Errors, readChanges } from '@/domain/parse';
import { isBeforeChill, isLateForOg, lateOgTimeOf } from '@/domain/placing';
import { Refusal } from '@/domain/refusal';
import { riseTo } from '@/domain/rises';
import { isBeer } from '@/domain/timeline';
import { isWithin, SG_RANGE, toStored } from '@/domain/units';

import {
  gravityText,
  instrumentOf,
  type JottedValues,
  jottedValuesOf,
  readAddition,
  readGravity,
  readJotted,
  type SheetContext,
  type VolumeValues,
  volumeValuesOf,
} from './field-rules';

export interface ReadingValues extends JottedValues, VolumeValues {
  instrument: Instrument;
  gravity: string;
  isCorrected: boolean;
  role: Role | 'preBoil';
  wasAdded: 'yes' | 'no' | null;
  /** Asked for only when a Brix reading has no OG to be corrected by. */
  og: string;
  ogInstrument: Instrument | null;
}

export interface ReadingForm extends SheetContext {
  /** The reading to edit. A new one has no gravity yet. */
  original: Omit<Reading, 'sg'> & { sg?: number };
  /** For the OG reading, should the sheet have to ask for one. */
  spareId: string;
}

export interface ReadingDraft {
  errors: Errors<ReadingValues>;
  /** The time that it has until the brewer sets one. */
  startsAt: Reading['takenAt'];
  canBePreBoil: boolean;
  needsOg?: boolean;
  /** The time that the OG which is asked for will have. */
  ogTakenAt?: Reading['takenAt'];
  /** The reading corrected for a warm or cold sample, where that differs. */
  corrected?: Reading;
  isTooHot?: boolean;
  rise?: ReturnType<typeof riseTo>;
  /** The ledger as Save would leave it. */
  outcome?: { edit: Edit; reading: Reading; previous?: Reading; isPreBoil?: boolean };
}

type Findings = Omit<ReadingDraft, 'startsAt' | 'canBePreBoil'>;

export function readingValuesOf({ original, display }: ReadingForm): ReadingValues {
  const { sg, hydrometer, addition, nothingAdded } = original;
  return {
    ...jottedValuesOf(original, display),
    ...volumeValuesOf(addition, display),
    instrument: sg === undefined ? display.settings.instrument : instrumentOf(original),
    gravity: gravityText(original, display),
    isCorrected: !!hydrometer,
    role: original.role,
    wasAdded: addition ? 'yes' : nothingAdded ? 'no' : null,
    og: '',
    ogInstrument: null,
  };
}

function readFields(
  values: ReadingValues,
  form: ReadingForm,
): { changes: Partial<Reading>; errors: Errors<ReadingValues> } {
  const { original, display } = form;
  const untouched: Partial<ReadingValues> = readingValuesOf(form);
  if (original.sg === undefined || values.instrument !== untouched.instrument) {
    delete untouched.gravity;
  }
  const own = readChanges<ReadingValues, Reading>(values, untouched, {
    gravity: (text) =>
      readGravity(text, values.instrument, display, original.refractometer?.wortFactor),
    role: (role) => ({ role: role === 'preBoil' ? 'none' : role }),
    wasAdded: (answer) => ({ addition: undefined, nothingAdded: answer === 'no' || undefined }),
  });
  const jotted = readJotted(values, { ...original, place: 'readings' }, form);
  const added = values.wasAdded === 'yes' ? readAddition(values, original.addition, display) : null;
  return {
    changes: { ...own.changes, ...jotted.changes, ...(added && { addition: added.addition }) },
    errors: { ...own.errors, ...jotted.errors, ...added?.errors },
  };
}

function correctionOf(raw: Reading, { original, display }: ReadingForm): Reading | undefined {
  if (raw.refractometer || raw.tempC == null || !isWithin(raw.tempC, SAMPLE_RANGE_C)) return;
  const { calibration } = original.hydrometer ?? display.settings;
  const sg = toStored(correctedForTemperature(unroundedSg(raw), raw.tempC, calibration), 'SG');
  return sg === raw.sg ? undefined : { ...raw, sg, hydrometer: { rawSg: raw.sg, calibration } };
}

/** The brewer's choice. Before they choose, a number such as 12.0 that cannot be SG is Brix. */
export function ogInstrumentOf(
  { og, ogInstrument }: ReadingValues,
  { settings }: Display,
): Instrument {
  const isBrix = settings.gravityUnit === 'SG' && /^\s*(\d\d|[2-9])([.,]\d*)?\s*$/.test(og);
  return ogInstrument ?? (isBrix ? 'refractometer' : 'hydrometer');
}

function readLedger(values: ReadingValues, reading: Reading, form: ReadingForm): Findings {
  const { batch, spareId, display } = form;
  let edit = saveReading(reading);
  let next = edit(batch);
  const needsOg = !!reading.refractometer && !ogReadingOf(next);
  const asked = needsOg && { needsOg, ogTakenAt: lateOgTimeOf(next) };
  if (asked) {
    const { changes, errors } = readChanges<ReadingValues, Reading>(
      values,
      {},
      { og: (text) => readGravity(text, ogInstrumentOf(values, display), display) },
    );
    if (changes.sg === undefined) return { errors, ...asked };
    const og = { ...changes, sg: changes.sg, id: spareId, batchId: batch.id };
    const saveOg = saveReading({ ...og, takenAt: asked.ogTakenAt, role: 'og' });
    edit = (stored) => saveReading(reading)(saveOg(stored));
    next = edit(batch);
  }
  const ledger = ledgerOf(next);
  const place = ledger.findIndex(({ id }) => id === reading.id);
  const saved = ledger[place]!;
  const outcome = { edit, reading: saved, previous: ledger[place - 1] };
  return { errors: {}, ...asked, rise: riseTo(next, saved), outcome };
}

function readSample(values: ReadingValues, raw: Reading, form: ReadingForm): Findings {
  const corrected = correctionOf(raw, form);
  const isTooHot = !raw.refractometer && (raw.tempC ?? 0) > SAMPLE_RANGE_C.max;
  const reading = values.isCorrected && corrected ? corrected : raw;
  const offers = { corrected, isTooHot };
  if (reading === corrected && !isWithin(reading.sg, SG_RANGE)) {
    const gravity = `Corrected, it would be ${form.display.gravity(reading)}, which is out of range.`;
    return { errors: { gravity }, ...offers };
  }
  if (values.role === 'preBoil') {
    const edit = fileAsPreBoil(reading, form.env);
    return { errors: {}, ...offers, outcome: { edit, reading, isPreBoil: true } };
  }
  try {
    return { ...offers, ...readLedger(values, reading, form) };
  } catch (error) {
    // A Brix reading, this or another, would be corrected out of range.
    if (!(error instanceof Refusal)) throw error;
    return { errors: { gravity: error.message }, needsOg: values.og !== '' };
  }
}

export function readReading(values: ReadingValues, form: ReadingForm): ReadingDraft {
  const { batch, env } = form;
  const isLateOg =
    form.original.sg === undefined && values.role === 'og' && isLateForOg(batch, env.now());
  const startsAt = isLateOg ? lateOgTimeOf(batch) : form.original.takenAt;
  const original = { ...form.original, takenAt: startsAt };
  const { changes, errors } = readFields(values, { ...form, original });
  const { hydrometer, ...typed } = { ...original, ...changes };
  const isInTheKettle = isBeer(batch) && !batch.packaging && isBeforeChill(batch, typed);
  const always = { startsAt, canBePreBoil: isInTheKettle || values.role === 'preBoil' };

  const sg = changes.sg ?? hydrometer?.rawSg ?? original.sg;
  if (sg === undefined || errors.gravity) return { ...always, errors };
  const findings = readSample(values, { ...typed, sg }, form);
  return { ...always, ...findings, errors: { ...errors, ...findings.errors } };
}
