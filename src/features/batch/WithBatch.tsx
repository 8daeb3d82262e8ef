import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import type { Batch } from '@/domain/batch';
import { NotFound } from '@/ui/NotFound';
import { Page, Screen } from '@/ui/Screen';
import { ErrorState, Loading } from '@/ui/states';

import { useBatch } from '../log/queries';

const PATIENCE_MS = 300;

// A batch is nearly always there within a frame, and a screen drawn for that long would delay it.
function Waiting(): ReactElement | null {
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isLate ? (
    <Screen title="Batch">
      <Loading />
    </Screen>
  ) : null;
}

// Only the screen in front leaves, or it would take those above it along.
function Leave(): null {
  const isFocused = useIsFocused();
  useEffect(() => void (isFocused && router.dismissTo('/')), [isFocused]);
  return null;
}

/** Loads a route's batch, and stands in for its screen while there is none. */
export function WithBatch({
  id,
  children,
}: {
  id: string;
  children(batch: Batch): ReactElement;
}): ReactElement {
  const { data: batch, error, refetch } = useBatch(id);
  const [wasShown, setWasShown] = useState(false);
  if (batch && !wasShown) setWasShown(true);

  if (batch) return children(batch);
  if (batch === null) {
    return (
      <>
        {wasShown && <Leave />}
        <NotFound
          title="Batch not found"
          text="It may have been deleted, or the link is from another phone."
        />
      </>
    );
  }
  if (!error) return <Waiting />;
  return (
    <Screen title="Batch">
      <Page>
        <ErrorState title="This batch cannot be read" error={error} onRetry={refetch} />
      </Page>
    </Screen>
  );
}
