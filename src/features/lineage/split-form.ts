import type { Batch } from '@/domain/batch';
import type { Display } from '@/domain/display';
import { type Half, litresLeft } from '@/domain/lineage';
import { type Errors, parseName, parseVolume, readChanges, unlessBlank } from '@/domain/parse';
import { Refusal } from '@/domain/refusal';
import { folded } from '@/domain/text';

export interface SplitValues {
  name: string;
  volume: string;
  takesTasks: boolean;
}

export function readSplit(
  values: SplitValues,
  batch: Batch,
  display: Display,
): { half: Half; errors: Errors<SplitValues> } {
  const { changes, errors } = readChanges<SplitValues, Half>(
    values,
    {},
    {
      name(text) {
        const name = parseName(text);
        if (folded(name) !== folded(batch.name)) return { name };
        throw new Refusal('Give it a name of its own, to tell the two apart.');
      },
      volume(text) {
        const moved = unlessBlank(text, () => parseVolume(text, display));
        if ((litresLeft(batch, moved?.stored) ?? 1) <= 0) {
          throw new Refusal(`Must be less than the batch’s ${display.volume(batch)}.`);
        }
        return { volumeL: moved?.stored, volumeTyped: moved?.typed };
      },
    },
  );
  return { half: { name: batch.name, takesTasks: values.takesTasks, ...changes }, errors };
}
