import type { Entry, Instrument, Reading } from '@/domain/batch';
import { deleteRecord, type Edit, saveReading, saveRecord } from '@/domain/edits';
import type { JournalEvent } from '@/domain/events';
import type { Gravity } from '@/domain/gravity';
import { ledgerOf, ogReadingOf } from '@/domain/ledger';
import { type Errors, parsePh, readChanges, unlessBlank } from '@/domain/parse';
import { Refusal } from '@/domain/refusal';
import { dayOf } from '@/domain/time';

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

export interface EntryValues extends JottedValues, VolumeValues {
  event: JournalEvent | null;
  ph: string;
  /** The gravities either side of an addition. With them it is saved as readings. */
  before: string;
  after: string;
  instrument: Instrument;
}

export interface EntryForm extends SheetContext {
  original: Entry;
  /** For the readings before and after an addition. */
  spareIds: [string, string];
}

export interface EntryDraft {
  errors: Errors<EntryValues>;
  edit?: Edit;
  /** The gravities of an addition, as they will be saved. */
  read?: Partial<Record<'before' | 'after', Gravity>>;
}

const isOnOneDay = ({ takenAt }: Reading, other: Pick<Entry, 'takenAt'>): boolean =>
  !!takenAt && !!other.takenAt && dayOf(takenAt) === dayOf(other.takenAt);

export function entryValuesOf({ batch, original, display }: EntryForm): EntryValues {
  const latest = ledgerOf(batch).at(-1);
  // An older reading would leave out what has fermented since.
  const fresh = latest && isOnOneDay(latest, original) ? latest : undefined;
  return {
    ...jottedValuesOf(original, display),
    ...volumeValuesOf(undefined, display),
    event: original.event ?? null,
    ph: original.ph == null ? '' : display.number(original.ph),
    before: fresh ? gravityText(fresh, display) : '',
    after: '',
    instrument: fresh ? instrumentOf(fresh) : display.settings.instrument,
  };
}

function readAdded(values: EntryValues, entry: Entry, form: EntryForm): EntryDraft {
  const { batch, display, spareIds } = form;
  const { changes, errors } = readChanges<EntryValues, Record<'before' | 'after', Gravity>>(
    values,
    {},
    {
      before: (text) => ({ before: readGravity(text, values.instrument, display) }),
      after: (text) => ({ after: readGravity(text, values.instrument, display) }),
    },
  );
  const { addition, errors: volumeErrors } = readAddition(values, undefined, display);
  if (!changes.before || !changes.after) return { errors: { ...errors, ...volumeErrors } };

  const { id, batchId, takenAt, ph, note, tempC, tempTyped } = entry;
  const common = { batchId, takenAt, role: 'none' } as const;
  const before = { ...common, ...changes.before, id: spareIds[0] };
  const after = { ...common, ...changes.after, id: spareIds[1], note, tempC, tempTyped, addition };

  const ledger = ledgerOf({ readings: [...batch.readings, before] });
  const previous = ledger[ledger.indexOf(before) - 1];
  const isLogged =
    previous &&
    isOnOneDay(previous, before) &&
    instrumentOf(previous) === values.instrument &&
    gravityText(previous, display) === gravityText(before, display);

  // A reading has no place for a pH.
  const rest =
    ph == null ? deleteRecord('journal', id) : saveRecord('journal', { id, batchId, takenAt, ph });
  const edit: Edit = (stored) =>
    rest(saveReading(after)(isLogged ? stored : saveReading(before)(stored)));
  try {
    const next = edit(batch);
    if (after.refractometer && !ogReadingOf(next)) {
      return { errors: { after: 'Brix needs the batch’s OG. Add that reading first.' } };
    }
    const saved = ledgerOf(next);
    const place = saved.findIndex((reading) => reading.id === after.id);
    return { errors: volumeErrors, edit, read: { before: saved[place - 1], after: saved[place] } };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { errors: { after: error.message } };
  }
}

export function readEntry(values: EntryValues, form: EntryForm): EntryDraft {
  const { original, display } = form;
  const untouched = entryValuesOf(form);
  const own = readChanges<EntryValues, Entry>(values, untouched, {
    event: (event) => ({ event: event ?? undefined }),
    ph: (text) => ({ ph: unlessBlank(text, () => parsePh(text, display)) }),
  });
  const jotted = readJotted(values, { ...original, place: 'journal' }, form);
  const entry = { ...original, ...own.changes, ...jotted.changes };
  const errors = { ...own.errors, ...jotted.errors };

  const measures = ['before', 'after', 'volumeBefore', 'volumeAfter'] as const;
  const isMeasured = measures.some((key) => ![untouched[key], ''].includes(values[key].trim()));
  if (entry.event === 'added' && isMeasured) {
    const added = readAdded(values, entry, form);
    return { ...added, errors: { ...errors, ...added.errors } };
  }
  const isEmpty = !entry.event && !entry.note && entry.tempC == null && entry.ph == null;
  if (isEmpty && Object.keys(errors).length === 0) {
    errors.note = 'Write a note, choose what happened, or give a temperature or a pH.';
  }
  return { errors, edit: saveRecord('journal', entry) };
}
