import { type Env, type Reading, stepOf } from '../batch';
import { followOg } from '../ledger';
import { lateOgTimeOf } from '../placing';

import type { Edit } from './edit';
import { upsert } from './records';
import { advanced, restaged } from './stage';
import { changeStep } from './steps';

/** Adds the reading, or replaces the one with its id. Its marker leaves any other reading. */
export const saveReading =
  (reading: Reading): Edit =>
  (batch) => {
    const unmarked = batch.readings.map((other): Reading =>
      other.role !== 'none' && other.role === reading.role ? { ...other, role: 'none' } : other,
    );
    return advanced(followOg({ ...batch, readings: upsert(unmarked, reading) }));
  };

export const deleteReading =
  (id: string): Edit =>
  (batch) =>
    followOg({ ...batch, readings: batch.readings.filter((reading) => reading.id !== id) });

/** Puts a deleted reading back at its place in entry order. A marker set since then stays. */
export const undeleteReading =
  (reading: Reading, entry: number): Edit =>
  (batch) => {
    const readings = batch.readings.filter(({ id }) => id !== reading.id);
    const isMarkerTaken = readings.some(({ role }) => role === reading.role);
    readings.splice(entry, 0, isMarkerTaken ? { ...reading, role: 'none' } : reading);
    return followOg({ ...batch, readings });
  };

/** Moves the marked OG to where one that is entered late would start. */
export const redateOg: Edit = (batch) => {
  const og = batch.readings.find(({ role }) => role === 'og');
  if (!og) return batch;
  const takenAt = lateOgTimeOf({
    ...batch,
    readings: batch.readings.filter((each) => each !== og),
  });
  return saveReading({ ...og, takenAt })(batch);
};

/** Files a sample with the boil, where it moves no figure. It leaves the ledger if it was there. */
export const fileAsPreBoil =
  (reading: Reading, env: Env): Edit =>
  (batch) => {
    const { sg, sgTyped, tempC, tempTyped, hydrometer, refractometer } = reading;
    const notes = new Set([stepOf(batch, 'boil')?.note, reading.note].filter(Boolean));
    const note = [...notes].join('\n') || undefined;
    const sample = { sg, sgTyped, tempC, tempTyped, hydrometer, refractometer, note };
    const filed = changeStep('boil', sample, env)(deleteReading(reading.id)(batch));
    // As a reading it may have been all that made the batch Fermenting.
    const wasReading = filed.readings.length < batch.readings.length;
    return wasReading && filed.stage === 'fermenting' ? restaged(filed) : filed;
  };

/** Records for each of these readings, by id, whether something was added just before it. */
export const explainRises =
  (wasAdded: Map<string, boolean>): Edit =>
  (batch) => {
    const readings = batch.readings.map((reading): Reading => {
      if (!wasAdded.has(reading.id)) return reading;
      return {
        ...reading,
        ...(wasAdded.get(reading.id) ? { addition: {} } : { nothingAdded: true }),
      };
    });
    return followOg({ ...batch, readings });
  };
