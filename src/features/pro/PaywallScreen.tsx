import BadgeCheck from '@lucide/icons/icons/badge-check';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { goBack, Page, Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/states';

import { ProGate } from './ProGate';

/** The paywall opened for its own sake, where buying has no other screen to land on. */
export function PaywallScreen(): ReactElement {
  return (
    <ProGate>
      <Screen title="Batch Log Pro">
        <Page footer={<Button label="Done" onPress={goBack} />}>
          <EmptyState
            icon={BadgeCheck}
            title="Pro is unlocked"
            text="The figures board, Compare and Restore are in the board’s menu. Each batch’s menu has its brew sheet."
          />
        </Page>
      </Screen>
    </ProGate>
  );
}
