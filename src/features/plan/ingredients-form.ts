import type { Ingredient } from '@/domain/batch';
import type { Display } from '@/domain/display';
import type { IngredientChange } from '@/domain/edits';
import { readLines } from '@/domain/ingredient-lines';
import { inOrderOfUse, type Timing, type Use } from '@/domain/ingredients';
import { type Errors, parseNote, parseNumber, readChanges, unlessBlank } from '@/domain/parse';
import { isSame } from '@/domain/records/same';
import { Refusal } from '@/domain/refusal';

const COUNT_RANGE = { min: 0, max: 999 };

export interface LineValues {
  /** A stored line's. */
  id?: string;
  text: string;
  use: Use | null;
  /** The minutes left in the boil, or the day in the fermenter. */
  count: string;
}

export interface ListValues {
  lines: LineValues[];
  /** The line that is being written. Save takes it too. */
  next: LineValues;
}

function lineValuesOf(line: Timing & { id?: string; text: string }): LineValues {
  const { id, text, use = null, minutesLeft, day } = line;
  const count = use === 'boil' ? minutesLeft : use === 'fermenter' ? day : null;
  return { id, text, use, count: String(count ?? '') };
}

export function listValuesOf(ingredients: Ingredient[] | null | undefined): ListValues {
  return { lines: inOrderOfUse(ingredients).map(lineValuesOf), next: lineValuesOf({ text: '' }) };
}

/** Makes lines of what was written. The moment chosen beside it goes to those that name none. */
export function withNextEntered({ lines, next }: ListValues): ListValues {
  const written = readLines(next.text).map((line) =>
    line.use && (line.use !== next.use || (line.minutesLeft ?? line.day) != null)
      ? lineValuesOf(line)
      : { ...next, text: line.text },
  );
  // Minutes seldom repeat, and ones left over would time the next hop wrongly.
  return { lines: [...lines, ...written], next: { ...next, text: '', count: '' } };
}

export function readLine(
  line: LineValues,
  display: Display,
): { changes: IngredientChange; errors: Errors<LineValues> } {
  const { use } = line;
  return readChanges<LineValues, IngredientChange>(
    line,
    {},
    {
      text(written) {
        const text = parseNote(written);
        if (!text) throw new Refusal('Write the ingredient, or remove the line.');
        return { text };
      },
      use: () => ({ use: use ?? undefined, minutesLeft: undefined, day: undefined }),
      count(text) {
        if (use !== 'boil' && use !== 'fermenter') return {};
        const count = unlessBlank(text, () => parseNumber(text, COUNT_RANGE, 0, display));
        return use === 'boil' ? { minutesLeft: count } : { day: count };
      },
    },
  );
}

/** The whole list as it is to be saved. A line that was left alone is not read again. */
export function parseList(
  list: ListValues,
  untouched: ListValues,
  display: Display,
): IngredientChange[] {
  const stored = new Map(untouched.lines.map((line) => [line.id, line]));
  return withNextEntered(list).lines.map((line, index) => {
    if (isSame(line, stored.get(line.id))) return { id: line.id };
    const { changes, errors } = readLine(line, display);
    const error = errors.text ?? errors.count;
    if (error) throw new Refusal(`Line ${index + 1}: ${error}`);
    return { ...changes, id: line.id };
  });
}
