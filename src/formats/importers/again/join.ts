import type { Batch, Reading, Stage } from '@/domain/batch';
import { laterStage, stageFromRecords } from '@/domain/edits';
import { figuresOf } from '@/domain/figures';
import { mergeBatch } from '@/domain/merge';
import type { Conflict } from '@/domain/merge/types';
import { recordsAt } from '@/domain/records';
import type { Fields } from '@/domain/records/kind';
import { folded } from '@/domain/text';
import { hasTime } from '@/domain/time';

import { recordMaker, withNotes, withTicks } from '../build';
import { listAt } from '../draft';
import type { Doubt, Draft, DraftReading } from '../types';

import { hasValues, type News, newsIn, RECORD_LISTS } from './facts';
import { readingFor, twinsOf } from './pair';
import { recordPrinter, Seen } from './prints';

const MARKERS = ['og', 'fg'] as const;

export interface Joining {
  isTicked(doubt: Doubt): boolean;
  /** The brewer chose the batch, so the file's name and date for it are beside the point. */
  isChosen: boolean;
  /** The batch as the log has it, before any other batch of the file went into it. */
  original: Batch;
  newId(): string;
}

export interface Joined {
  batch: Batch;
  /** The batch as it was, with a marker on any OG or FG of the brewer's that needed one to stand. */
  marked: Batch;
  /** Where the file differs from the log, whose values stand. */
  conflicts: Conflict[];
  /** How many records changed in the file after the brewer had changed or deleted them. */
  overruled: number;
  prints: string;
}

/** The records that the file brings or changes, by id, each under that of its twin if it has one. */
function newRecordsIn(draft: Draft, known: Batch, seen: Seen, newId: () => string) {
  const lists = new Map<string, Map<unknown, Fields>>();
  const prints: string[] = [];
  const inFile = new Set<unknown>();
  const make = recordMaker(known.id);
  let overruled = 0;
  for (const [place, kind] of RECORD_LISTS) {
    const print = recordPrinter(place, kind, draft.provenance.hasInstants);
    const list = listAt(draft, place);
    const unseen = new Map(
      list.flatMap((given) => (seen.take(print(given)) ? [] : [[given, print(given)]])),
    );
    if (unseen.size === 0 && !list.some(({ id }) => id)) continue;
    const twins = twinsOf(known, draft, place, kind);
    const records = new Map<unknown, Fields>();
    for (const given of list) {
      const twin = twins.get(given);
      inFile.add(twin?.id);
      if (!unseen.has(given) && !given.id) continue;
      const record = make(given, (twin?.id as string | undefined) ?? newId());
      if (!unseen.has(given)) continue;
      prints.push(unseen.get(given)!);
      if (seen.takeAlike(unseen.get(given)!) && !twin) overruled++;
      // The log may know the time better, or on another clock.
      else records.set(record.id, twin?.takenAt ? { ...record, takenAt: twin.takenAt } : record);
    }
    lists.set(place, records);
  }
  // To mark a reading that counts as the OG or FG anyway would change nothing.
  for (const role of MARKERS) {
    const own = readingFor(known, role);
    const record = lists.get('readings')?.get(own?.id);
    if (own && record?.role === role) record.role = own.role;
  }
  return { lists, prints, inFile, overruled };
}

function headingFor(known: Batch, { heading }: News, isAside: boolean): Fields {
  const { name, brewedOn, ...rest } = heading;
  const { brewDate } = figuresOf(known);
  const isSameName = isAside || !name || folded(String(name).trim()) === folded(known.name.trim());
  const isSameDate = brewDate === brewedOn || (isAside && brewDate !== null);
  return { ...rest, name: isSameName ? known.name : name, brewedOn: isSameDate ? null : brewedOn };
}

/** Nothing where the brewer has since removed it, or where it says no more than the stage does. */
function docketFor(known: Batch, { packaging, provenance }: Draft, news: News): Fields | null {
  if (!packaging || (!known.packaging && !news.isNewlyPackaged)) return null;
  const isNeedless = !hasValues(packaging) && (provenance.isOurs || known.stage === 'packaged');
  return isNeedless ? null : { batchId: known.id, ...news.docket };
}

/** Marks the brewer's own OG and FG, where they count only by their place and would lose it. */
function withOwnFiguresMarked(known: Batch, merged: Batch, isOwn: (id: string) => boolean): Batch {
  const roles = new Map<string, Reading['role']>();
  for (const role of MARKERS) {
    const own = readingFor(known, role);
    const isDisplaced = own?.role === 'none' && readingFor(merged, role)?.id !== own.id;
    if (isDisplaced && isOwn(own.id)) roles.set(own.id, role);
  }
  if (roles.size === 0) return known;
  const readings = known.readings.map((one) => ({ ...one, role: roles.get(one.id) ?? one.role }));
  return { ...known, readings };
}

function stageAfter(known: Batch, batch: Batch): Stage {
  const reached = stageFromRecords(batch);
  return reached === stageFromRecords(known) ? known.stage : laterStage(known.stage, reached);
}

/** The batch with what the draft adds to it. All that the brewer entered, changed or deleted stands. */
export function joined(known: Batch, given: Draft, joining: Joining): Joined {
  const { isTicked, isChosen, original, newId } = joining;
  const seen = new Seen(known);
  const printReading = recordPrinter(
    ...RECORD_LISTS.find(([place]) => place === 'readings')!,
    given.provenance.hasInstants,
  );
  const isInLog = (one: DraftReading): boolean =>
    seen.has(printReading(one)) ||
    (one.role !== 'none' && readingFor(known, one.role)?.sg === one.sg);
  const draft = withTicks(given, isTicked, isInLog);
  const news = newsIn(draft, seen);
  const { lists, prints, inFile, overruled } = newRecordsIn(draft, known, seen, newId);
  if (prints.length + news.prints.length === 0)
    return { batch: known, marked: known, conflicts: [], overruled, prints: '' };

  const mergedWith = (phone: Batch): ReturnType<typeof mergeBatch> => {
    const file: Fields = {
      ...headingFor(phone, news, isChosen || !!draft.provenance.isNameless),
      id: phone.id,
      stage: phone.stage,
      updatedAt: phone.updatedAt,
      steps: news.steps.map((step) => recordMaker(phone.id)(step, newId())),
      readings: [],
      packaging: docketFor(phone, draft, news),
    };
    // Behind the phone's own records, so that the new ones come last in entry order.
    for (const [place] of RECORD_LISTS) {
      const records = lists.get(place);
      if (!records?.size) continue;
      const own = new Map(recordsAt(phone, place).map((record) => [record.id, record]));
      file[place] = [...new Map([...own, ...records]).values()];
    }
    return mergeBatch(phone, file as Batch, 'phone');
  };
  let merged = mergedWith(known);
  const isOwn = (id: string): boolean =>
    !inFile.has(id) && original.readings.some((one) => one.id === id);
  const marked = withOwnFiguresMarked(known, merged.batch, isOwn);
  if (marked !== known) merged = mergedWith(marked);

  // A second OG or FG with no time of its own would pass for another reading, so it is a note.
  const rivals = merged.conflicts
    .flatMap(({ marker, file }) => (marker ? (file as Reading) : []))
    .filter(
      ({ id, takenAt }) => !hasTime(takenAt ?? '') && !known.readings.some((own) => own.id === id),
    );
  const readings = merged.batch.readings.filter(
    ({ id }) => !rivals.some((rival) => rival.id === id),
  );
  const texts = [known.notes, ...(known.journal ?? []).map(({ note }) => note)];
  const written = new Set(texts.flatMap((text) => text?.split('\n') ?? []));
  const lines = [
    ...news.notes,
    ...rivals.map(({ role, sg }) => `${role.toUpperCase()} in the imported file: ${sg.toFixed(3)}`),
  ].filter((line) => !written.has(line));

  const batch = withNotes({ ...merged.batch, readings }, lines, newId);
  const stage =
    news.isNewlyArchived && !draft.provenance.isOurs ? 'archived' : stageAfter(known, batch);
  return {
    batch: { ...batch, stage },
    marked,
    conflicts: merged.conflicts,
    overruled,
    prints: news.prints.concat(prints).join(''),
  };
}
