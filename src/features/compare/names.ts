import type { Batch } from '@/domain/batch';
import type { Display } from '@/domain/display';
import { figuresOf } from '@/domain/figures';
import { folded } from '@/domain/text';

function marked(
  names: string[],
  markOf: (index: number, alike: number[]) => string | null,
): string[] {
  const keys = names.map((name) => folded(name.trim()));
  return names.map((name, index) => {
    const alike = keys.flatMap((key, at) => (key === keys[index] ? at : []));
    const mark = alike.length > 1 && markOf(index, alike);
    return mark ? `${name} (${mark})` : name;
  });
}

/** Namesakes get their brew dates and, if those are alike too, numbers. */
export function namedApart(batches: Batch[], display: Display): Batch[] {
  const dated = marked(
    batches.map(({ name }) => name),
    (index) => {
      const { brewDate } = figuresOf(batches[index]!);
      return brewDate && display.day(brewDate);
    },
  );
  const names = marked(dated, (index, alike) => String(alike.indexOf(index) + 1));
  return batches.map((batch, index) => ({ ...batch, name: names[index]! }));
}
