import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { Fact } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { Section } from '@/ui/layout';

import { OutcomeNotice } from './Checkout';
import { usePro } from './ProProvider';
import { useCheckout } from './use-checkout';

export function ProSettings(): ReactElement {
  const { isPro } = usePro();
  const { start, busyWith, outcome } = useCheckout();
  return (
    <Section title="Pro">
      <Fact label="Status" value={isPro ? 'Pro is unlocked' : 'Free tier'} />
      <Text variant="small" color="muted">
        Pro adds the figures board, Compare, brew sheets and restoring a backup.
      </Text>
      {isPro === false && (
        <>
          {outcome && <OutcomeNotice outcome={outcome} />}
          <Button label="Buy" kind="secondary" onPress={() => router.push('/paywall')} />
          <Button
            label="Restore purchase"
            kind="quiet"
            busy={busyWith !== null}
            onPress={() => start('restore')}
          />
        </>
      )}
    </Section>
  );
}
