import { clockOfSerial } from './cells';

/** What a cell's format makes of its number. */
export type Shown = 'number' | 'day' | 'clock' | 'percent';

const LAST_SERIAL = 2_958_465;

// From 27 on they are East Asian. Some are a date in one language and a time in another.
const BUILT_IN: [first: number, last: number, shown: Shown][] = [
  [9, 10, 'percent'],
  [14, 17, 'day'],
  [18, 22, 'clock'],
  [32, 33, 'clock'],
  [27, 36, 'day'],
  [50, 58, 'day'],
];

export function shownAs(formatId: number, code?: string): Shown {
  if (code === undefined) {
    return BUILT_IN.find(([first, last]) => formatId >= first && formatId <= last)?.[2] ?? 'number';
  }
  const symbols = code.replace(/"[^"]*"|\[[^\]]*\]|[\\_*].|general|standard/gi, '');
  if (/[hs]/i.test(symbols)) return 'clock';
  if (/[dmy]/i.test(symbols)) return 'day';
  return symbols.includes('%') ? 'percent' : 'number';
}

/**
 * Without its binary noise. A formula that subtracts two gravities loses its last three of a
 * spreadsheet's fifteen digits, while a large number, such as a logger's time, needs them all.
 */
const plain = (number: number): string =>
  String(Number(number.toPrecision(Math.abs(number) < 1e6 ? 12 : 15)));

/** A number with a point, or a date or time as ISO text. */
export function numberText(value: number, shown: Shown, epochShift: number): string {
  if (shown === 'percent') return `${plain(value * 100)}%`;
  if (shown === 'number' || !(value >= 0 && value < LAST_SERIAL)) return plain(value);
  if (value < 1) return clockOfSerial(value).slice(11);
  const clock = clockOfSerial(value + epochShift);
  return shown === 'day' && Number.isInteger(value) ? clock.slice(0, 10) : clock;
}
