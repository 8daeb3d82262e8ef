import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import type { Batch } from '@/domain/batch';
import { NotFound } from '@/ui/NotFound';
import { Page, Screen } from '@/ui/Screen';
import { ErrorState, Loading } from '@/ui/states';

import { useBatch } from '../log/queries';

/** Loads a route's batch, and stands in for its screen while there is none. */
export function WithBatch({
  id,
  children,
}: {
  id: string;
  children(batch: Batch): ReactElement;
}): ReactElement | null {
  const { data: batch, error, refetch } = useBatch(id);
  const [wasShown, setWasShown] = useState(false);
  if (batch && !wasShown) setWasShown(true);
  const isDeleted = wasShown && batch === null;
  useEffect(() => void (isDeleted && router.dismissTo('/')), [isDeleted]);

  if (batch) return children(batch);
  if (isDeleted) return null;
  if (batch === null) {
    return (
      <NotFound
        title="Batch not found"
        text="It may have been deleted, or the link is from another phone."
      />
    );
  }
  return (
    <Screen title="Batch">
      <Page>
        {error ? (
          <ErrorState title="This batch cannot be read" error={error} onRetry={refetch} />
        ) : (
          <Loading />
        )}
      </Page>
    </Screen>
  );
}
