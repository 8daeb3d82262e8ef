import type { ReactElement } from 'react';

import type { Setup } from '@/store/setup';
import type { Trouble } from '@/store/trouble';
import { Button } from '@/ui/Button';
import { Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SheetHost } from '@/ui/sheet/SheetHost';
import { EmptyState } from '@/ui/states';

import { FromBackup, FromNothing, FromSnapshot } from './Replacements';
import { RescueExport } from './RescueExport';
import { TROUBLES } from './troubles';

interface Props {
  trouble: Trouble;
  setup: Setup;
  onRetry(): void;
}

/** Stands in for the whole app while the log will not open, so it needs none of its providers. */
export function RecoveryScreen({ trouble, setup, onRetry }: Props): ReactElement {
  const { ways, ...explanation } = TROUBLES[trouble.kind];
  const replacing = { setup, onRecovered: onRetry };
  return (
    <SheetHost>
      <Screen isRoot title="Batch Log">
        <Page>
          <EmptyState {...explanation}>
            <Button label="Try again" onPress={onRetry} />
            {ways.includes('export') && <RescueExport setup={setup} />}
          </EmptyState>
          {ways.includes('replace') && <FromSnapshot {...replacing} />}
          {ways.includes('replace') && <FromBackup {...replacing} />}
          {ways.includes('empty') && <FromNothing {...replacing} />}
          {ways.length > 0 && (
            <Text variant="small" color="muted" align="center" selectable>
              {`Details: ${trouble.message}`}
            </Text>
          )}
        </Page>
      </Screen>
    </SheetHost>
  );
}
