import type { Reading } from '@/domain/batch';
import { figuresOf } from '@/domain/figures';
import { ledgerOf } from '@/domain/ledger';
import { remembered } from '@/domain/remembered';
import { hasTime, inUtc, offsetOf } from '@/domain/time';

import { clockOfSeconds, secondsAheadAt, wallSecondsOf } from './clock';
import { type LogWriter, textStream } from './pieces';
import { RELEASED_TITLES } from './released-titles';

// Without it Excel garbles "Kölsch".
const BYTE_ORDER_MARK = '\uFEFF';

// Text that only looks guarded is guarded too, so that taking one apostrophe off is always right.
const FORMULA = /^'*[=+\-@\t\r]/;
const NEEDS_QUOTES = /[",\r\n\uFEFF]/;

/** Keeps a spreadsheet from running the brewer's text as a formula, or from parting it. */
function textCell(text?: string | null): string {
  if (!text) return '';
  const guarded = FORMULA.test(text) ? `'${text}` : text;
  const isQuoted = NEEDS_QUOTES.test(text) || text.startsWith(' ') || text.endsWith(' ');
  return isQuoted ? `"${guarded.replace(/"/g, '""')}"` : guarded;
}

export function unguarded(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

function timeCell({ takenAt }: Reading): string {
  if (!takenAt || !hasTime(takenAt)) return takenAt ?? '';
  if (takenAt[19] === '.') return inUtc(takenAt);
  return `${clockOfSeconds(wallSecondsOf(takenAt) - secondsAheadAt(offsetOf(takenAt)))}Z`;
}

const gravityCell = remembered((sg?: number) => sg?.toFixed(3) ?? '');
const numberCell = remembered((number?: number | null) => String(number ?? ''));

/** One row for each reading, with the batch's columns repeated. */
export function csvWriter(): LogWriter {
  const pieces: Uint8Array[] = [];
  const { write, end } = textStream((piece) => pieces.push(piece));
  write(`${BYTE_ORDER_MARK}${RELEASED_TITLES.csv.join(',')}\r\n`);
  return {
    add(batch) {
      const { id, name, style, method, stage } = batch;
      const { og, fg, abv, attenuation } = figuresOf(batch);
      const before = `${id},${textCell(name)},${textCell(style)},${method ?? ''},${stage}`;
      const after = `${gravityCell(og?.sg)},${gravityCell(fg?.sg)},${abv ?? ''},${attenuation ?? ''}`;
      if (batch.readings.length === 0) write(`${before},,,,,,${after}\r\n`);
      for (const reading of ledgerOf(batch)) {
        const { sg, tempC, role, note } = reading;
        write(
          `${before},${timeCell(reading)},${gravityCell(sg)},${numberCell(tempC)},${role},${textCell(note)},${after}\r\n`,
        );
      }
    },
    finish() {
      end();
      return pieces;
    },
  };
}
