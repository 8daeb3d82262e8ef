import { lazy, type ReactElement, startTransition, Suspense, useEffect, useState } from 'react';

import type { Batch } from '@/domain/batch';
import { changeStep, newBatch, saveReading } from '@/domain/edits';
import { KINDS } from '@/domain/records';
import { DAY_MS, momentAt } from '@/domain/time';
import { env } from '@/platform/env';
import { buzzSaved } from '@/platform/haptics';
import { inTurns } from '@/ui/in-turns';
import { Sheet } from '@/ui/sheet/Sheet';
import { useSlide } from '@/ui/sheet/use-slide';

import { BatchScreen } from '../batch/BatchScreen';
import { WithBatch } from '../batch/WithBatch';
import { ReadingSheet } from '../gravity/ReadingSheet';
import { useLog } from '../log/LogProvider';

const planned = (): Batch => newBatch({ name: 'Ale', method: null }, env);
const mashing = (): Batch => changeStep('mash', { stampedAt: env.now() }, env)(planned());
const fermenting = (): Batch =>
  [1.01, 1.05].reduce((batch, sg, daysAgo) => {
    const takenAt = momentAt(Date.now() - daysAgo * DAY_MS);
    return saveReading({ id: env.newId(), batchId: batch.id, takenAt, sg, role: 'none' })(batch);
  }, planned());

// React renders what stands before this, and then throws it away: it is never mounted.
const NeverReady = lazy<() => null>(() => new Promise(() => {}));

function Done({ onDone }: { onDone(): void }): null {
  useEffect(onDone, [onDone]);
  return null;
}

/** Runs the code that the first taps need, by rendering three sample batches. Nothing of it shows. */
export function WarmUp(): ReactElement | null {
  const [samples, setSamples] = useState<Batch[] | null>(null);
  const log = useLog();
  useEffect(() => {
    // If this fails, so will the first save, which says why.
    const prepare = (): Promise<unknown> => log.prepareToSave([planned()]).catch(() => {});
    return inTurns([
      // A module runs when it is first named, and the checks are compiled at their second use.
      () => KINDS,
      prepare,
      prepare,
      () => [ReadingSheet, Sheet, useSlide, WithBatch, buzzSaved],
      // As a transition it gives way to any tap.
      () => startTransition(() => setSamples([planned(), mashing(), fermenting()])),
    ]);
  }, [log]);

  if (!samples) return null;
  return (
    <Suspense fallback={<Done onDone={() => setSamples(null)} />}>
      {samples.map((batch) => (
        <BatchScreen key={batch.id} batch={batch} />
      ))}
      <NeverReady />
    </Suspense>
  );
}
