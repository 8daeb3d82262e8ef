import { isObject } from '@/domain/records/kind';

import { checkRoomFor } from '../../limits';
import type { Sheet } from '../../workbook/read';
import { COLUMN_LIMIT, tooWide } from '../../workbook/rows';
import { tidied } from '../draft';
import { quantityIn } from '../values/numbers';

export type Json = Record<string, unknown>;

export const objectIn = (value: unknown): Json => (isObject(value) ? value : {});
export const listIn = (value: unknown): Json[] => (Array.isArray(value) ? value.map(objectIn) : []);
export const textIn = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? tidied(String(value)) : '';
export const numberIn = (value: unknown): number | undefined =>
  typeof value === 'number' && Number.isFinite(value) ? value : quantityIn(textIn(value))?.value;

const GRAVITY_KEY = /^(sg|gravity|specific_?gravity|density|plato)$/i;
const CELLS_A_READING = 14;

/** A list of readings, as Brewfather and loggers export them, is a table with its keys for titles. */
export function readingsAsRows(json: unknown): Sheet['rows'] | undefined {
  const records = [json, ...Object.values(objectIn(json))]
    .map(listIn)
    .find((list) =>
      list.some((record) => Object.keys(record).some((key) => GRAVITY_KEY.test(key))),
    );
  if (!records) return undefined;
  const keys = new Set<string>();
  for (const record of records) {
    for (const key in record)
      if (textIn(record[key]) && keys.add(key).size > COLUMN_LIMIT) throw tooWide();
  }
  const titles = [...keys];
  checkRoomFor({ readings: records.length * Math.max(1, titles.length / CELLS_A_READING) });
  const rows = records.map((record, at) => ({
    number: at + 1,
    cells: titles.map((key) => textIn(record[key])),
  }));
  return [{ number: 0, cells: titles }, ...rows];
}
