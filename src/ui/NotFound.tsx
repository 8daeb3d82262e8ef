import SearchX from '@lucide/icons/icons/search-x';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { Page, Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/states';

export function NotFound({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Screen title="Batch Log">
      <Page>
        <EmptyState icon={SearchX} title={title} text={text}>
          <Button label="Go to the board" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </Page>
    </Screen>
  );
}
