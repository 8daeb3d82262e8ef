import { remembered } from '@/domain/remembered';
import { type Day, hasTime, type Moment, offsetOf } from '@/domain/time';

import { secondsAheadAt, wallSecondsOf } from '../clock';

import { serialOf } from './cells';

// A spreadsheet's times have no zone, so each row says which clock it is on.

type When = Moment | Day | null | undefined;

export const offsetIn = (when: When): string | undefined =>
  when && hasTime(when) ? offsetOf(when) : undefined;

/** "UTC+01:00". */
export const zoneName = remembered((offset?: string) =>
  offset ? `UTC${offset === 'Z' ? '' : offset}` : '',
);

/** The serial number of a date, or of a moment: on its own clock unless `offset` names another. */
export function serialAt(when: When, offset?: string): number | null {
  if (!when) return null;
  const shift =
    offset && hasTime(when) ? secondsAheadAt(offset) - secondsAheadAt(offsetOf(when)) : 0;
  return serialOf(wallSecondsOf(when) + shift);
}

/** The other way from `zoneName`. */
export function offsetNamed(zone: string): string | undefined {
  const [name, offset = 'Z'] = /^UTC([+-]\d\d:\d\d)?$/.exec(zone.trim()) ?? [];
  return name && offset;
}
