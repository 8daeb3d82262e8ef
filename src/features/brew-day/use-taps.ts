import { useEffect, useState } from 'react';

import type { Batch } from '@/domain/batch';
import { UNDO_MS } from '@/domain/edits';
import { showError } from '@/ui/toast';

import { useWrites } from '../log/queries';

import { type Tap, type Undoing, undoingOf } from './taps';

export interface Taps {
  /** Resolves with the batch once the tap is saved, or with null where nothing was. */
  run(tap: Tap): Promise<Batch | null>;
  /** There for a few seconds after a tap. */
  undoable: { news: string; undo(): void } | null;
}

export function useTaps(batch: Batch): Taps {
  const { id } = batch;
  const { edit } = useWrites();
  const [last, setLast] = useState<Undoing | null>(null);

  useEffect(() => {
    if (!last) return;
    const timer = setTimeout(() => setLast(null), UNDO_MS);
    return () => clearTimeout(timer);
  }, [last]);

  const run: Taps['run'] = (tap) => {
    const done: { undoing?: Undoing | null; after?: Batch } = {};
    return edit(id, (before) => {
      done.after = tap.edit(before);
      done.undoing = undoingOf(tap, before, done.after);
      return done.after;
    }).then(
      () => {
        if (!done.undoing || !done.after) return null;
        setLast(done.undoing);
        return done.after;
      },
      (error) => {
        showError(error);
        return null;
      },
    );
  };

  return {
    run,
    undoable: last?.isPossible(batch)
      ? { news: last.news, undo: () => void edit(id, last.edit).catch(showError) }
      : null,
  };
}
