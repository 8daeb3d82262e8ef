import { useEffect, useState } from 'react';

import { type Batch, type Stage, type StepKind, stepOf } from '@/domain/batch';
import { changeStep, UNDO_MS, undoStamp } from '@/domain/edits';
import { env } from '@/platform/env';
import { showError } from '@/ui/toast';

import { useWrites } from '../log/queries';

export interface Stamping {
  stamp(kind: StepKind): void;
  /** There for a few seconds after a stamp. */
  undoable: { kind: StepKind; undo(): void } | null;
}

export function useStamping(batch: Batch): Stamping {
  const { edit } = useWrites();
  const [last, setLast] = useState<{ kind: StepKind; stageBefore: Stage } | null>(null);

  useEffect(() => {
    if (!last) return;
    const timer = setTimeout(() => setLast(null), UNDO_MS);
    return () => clearTimeout(timer);
  }, [last]);

  return {
    stamp(kind) {
      const change = changeStep(kind, { stampedAt: env.now() }, env);
      // The second tap of a double tap finds the step stamped.
      edit(batch.id, (stored) => (stepOf(stored, kind)?.stampedAt ? stored : change(stored))).then(
        () => setLast({ kind, stageBefore: batch.stage }),
        showError,
      );
    },
    undoable: last && {
      kind: last.kind,
      undo: () =>
        void edit(batch.id, undoStamp(last.kind, last.stageBefore, env)).then(
          () => setLast(null),
          showError,
        ),
    },
  };
}
