import type { Batch, Packaging, Reading, Stage, Step } from './batch';
import { laterStage, stageFromRecords } from './edits';
import { followOg } from './ledger';
import { instantOf } from './time';

/** The phone's record with every value that the file holds laid over it. */
function overlaid<T extends object>(phone: T, file: T): T {
  const held = Object.entries(file).filter(([, value]) => value != null);
  return { ...phone, ...Object.fromEntries(held) };
}

/** The record without the phone's account of a value (how it was typed, say) that the file changed. */
function withoutStale<T extends object>(
  phone: T,
  file: T,
  value: keyof T,
  ...accounts: (keyof T)[]
): T {
  const isStale =
    file[value] != null &&
    (file[value] !== phone[value] || accounts.some((account) => file[account] != null));
  const current = { ...phone };
  for (const account of accounts) if (isStale && file[account] == null) delete current[account];
  return current;
}

/** Both lists in the file's order. What only the phone has stays after what it followed there. */
function united<T>(
  phone: T[],
  file: T[],
  keyOf: (item: T) => string,
  merge: (phone: T, file: T) => T,
): T[] {
  const inFile = new Set(file.map(keyOf));
  const leading: T[] = [];
  const runs = new Map<string, T[]>();
  let run = leading;
  for (const item of phone) {
    if (inFile.has(keyOf(item))) runs.set(keyOf(item), (run = []));
    run.push(item);
  }
  return leading.concat(
    file.flatMap((item) => {
      const [match, ...followers] = runs.get(keyOf(item)) ?? [];
      return match ? [merge(match, item), ...followers] : [item];
    }),
  );
}

const idOf = ({ id }: { id: string }): string => id;

function mergeStep(phone: Step, file: Step): Step {
  return { ...overlaid(phone, file), id: phone.id };
}

function mergeReading(phone: Reading, file: Reading): Reading {
  const measured = withoutStale(phone, file, 'sg', 'sgTyped', 'hydrometer', 'refractometer');
  // A hydrometer's correction was worked out for the phone's temperature.
  const warmed = phone.hydrometer && file.tempC != null && file.tempC !== phone.tempC;
  const corrected = warmed
    ? withoutStale(measured, file, 'tempC', 'sgTyped', 'hydrometer')
    : measured;
  const merged = overlaid(withoutStale(corrected, file, 'tempC', 'tempTyped'), file);
  return { ...merged, role: file.role === 'none' ? phone.role : file.role };
}

function mergeReadings(phone: Reading[], file: Reading[]): Reading[] {
  const markedInFile = new Set(file.map(({ role }) => role));
  const unmarked = phone.map((reading): Reading =>
    markedInFile.has(reading.role) ? { ...reading, role: 'none' } : reading,
  );
  return united(unmarked, file, idOf, mergeReading);
}

/** Brix follows the merged OG, but may not move a gravity that the file gives as a plain one. */
function withBrixSettled(batch: Batch, file: Batch): Batch {
  const followed = followOg(batch);
  const plain = new Set(file.readings.filter(({ refractometer }) => !refractometer).map(idOf));
  const hasMoved = ({ id, sg }: Reading, entry: number): boolean =>
    plain.has(id) && sg !== followed.readings[entry]?.sg;
  if (!batch.readings.some(hasMoved)) return followed;
  const readings = batch.readings.map((reading, entry) =>
    hasMoved(reading, entry) ? { ...reading, refractometer: null } : reading,
  );
  return withBrixSettled({ ...batch, readings }, file);
}

function mergePackaging(phone: Packaging, file: Packaging): Packaging {
  const weighed = withoutStale(phone, file, 'primingGrams', 'primingTyped');
  const unprimed = file.priming !== 'sugar' && file.priming !== phone.priming;
  const primed = unprimed
    ? withoutStale(weighed, file, 'priming', 'primingGrams', 'primingTyped')
    : weighed;
  const merged = overlaid(primed, file);
  const { packagedAt, readyOn } = merged;
  return packagedAt && readyOn && readyOn < packagedAt ? { ...merged, readyOn: null } : merged;
}

export function isNewer(batch: Batch, than: Batch): boolean {
  return instantOf(batch.updatedAt) > instantOf(than.updatedAt);
}

function mergeStage(newer: Batch, older: Batch): Stage {
  const wasUnarchived = older.stage === 'archived' && newer.stage !== 'archived';
  return laterStage(newer.stage, wasUnarchived ? stageFromRecords(older) : older.stage);
}

/** Where both hold a value the file's wins. What only the phone has stays. */
export function mergeBatch(phone: Batch, file: Batch): Batch {
  const [newer, older] = isNewer(phone, file) ? [phone, file] : [file, phone];
  const sized = withoutStale(phone, file, 'volumeL', 'volumeTyped');
  const merged: Batch = {
    ...overlaid(withoutStale(sized, file, 'targetOg', 'targetOgTyped'), file),
    stage: mergeStage(newer, older),
    updatedAt: newer.updatedAt,
    steps: united(phone.steps, file.steps, ({ kind }) => kind, mergeStep),
    readings: mergeReadings(phone.readings, file.readings),
  };
  if (phone.packaging && file.packaging) {
    merged.packaging = mergePackaging(phone.packaging, file.packaging);
  }
  if (phone.tastings && file.tastings) {
    merged.tastings = united(phone.tastings, file.tastings, idOf, overlaid);
  }
  return withBrixSettled(merged, file);
}
