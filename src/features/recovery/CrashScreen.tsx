import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { messageOf } from '@/domain/refusal';
import { Button } from '@/ui/Button';
import { Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { EmptyState } from '@/ui/states';

function Crash({ error, children }: { error: Error; children: ReactNode }): ReactElement {
  return (
    <Screen isRoot title="Batch Log">
      <Page>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          text="This screen could not be shown. Everything that you saved is still in your log."
        >
          {children}
        </EmptyState>
        <Text variant="small" color="muted" align="center" selectable>
          {`Details: ${messageOf(error)}`}
        </Text>
      </Page>
    </Screen>
  );
}

/** In place of one screen that crashed. The others still work, so the log can always get out. */
export function ScreenCrash({ error, retry }: ErrorBoundaryProps): ReactElement {
  const toBoard = (): void => {
    if (router.canDismiss()) router.dismissTo('/');
    else void retry();
  };
  return (
    <Crash error={error}>
      <Button label="Back to the board" onPress={toBoard} />
      <Button label="Try again" kind="secondary" onPress={retry} />
      <Button label="Export" kind="quiet" onPress={() => router.push('/export')} />
    </Crash>
  );
}

/** In place of the whole app, after a crash in a sheet or a provider. */
export function AppCrash({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Crash error={error}>
      <Button label="Back to the log" onPress={retry} />
    </Crash>
  );
}
