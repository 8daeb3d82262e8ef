import type { Reading } from '../batch';
import { followOg } from '../ledger';

import type { Edit } from './edit';
import { upsert } from './records';
import { advanced } from './stage';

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
