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
  // Noted before the save, so that a tap and its Undo show in one draw. It counts only once the
  // stored batch has its value, and until then the tap before it stands.
  const [taps, setTaps] = useState<Undoing[]>([]);
  const last = taps.find((tap) => tap.isPossible(batch));

  useEffect(() => {
    if (taps.length === 0) return;
    const timer = setTimeout(() => setTaps([]), UNDO_MS);
    return () => clearTimeout(timer);
  }, [taps, last]);

  const run: Taps['run'] = (tap) => {
    const done: { after?: Batch } = {};
    return edit(id, (before) => {
      const after = tap.edit(before);
      const undoing = undoingOf(tap, before, after);
      if (!undoing) return after;
      setTaps((all) => [undoing, ...all]);
      done.after = after;
      return after;
    }).then(
      () => done.after ?? null,
      (error) => {
        showError(error);
        return null;
      },
    );
  };

  const undo = (tap: Undoing): void => {
    setTaps([tap]);
    edit(id, tap.edit).catch(showError);
  };

  return { run, undoable: last ? { news: last.news, undo: () => undo(last) } : null };
}
