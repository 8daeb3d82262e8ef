import BottleWine from '@lucide/icons/icons/bottle-wine';
import EllipsisVertical from '@lucide/icons/icons/ellipsis-vertical';
import FlaskConical from '@lucide/icons/icons/flask-conical';
import Timer from '@lucide/icons/icons/timer';
import { type ReactElement, useState } from 'react';

import type { Batch, Stage } from '@/domain/batch';
import { IconButton } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { TabBar } from '@/ui/TabBar';
import { Pane } from '@/ui/ToastArea';
import { useSheets } from '@/ui/sheet/SheetHost';

import { BrewDayTab } from '../brew-day/BrewDayTab';
import { GravityTab } from '../gravity/GravityTab';
import { PackagingTab } from '../packaging/PackagingTab';

import { BatchHeader } from './BatchHeader';
import { BatchMenu } from './BatchMenu';

const TABS = [
  { value: 'brewDay', label: 'Brew day', icon: Timer },
  { value: 'gravity', label: 'Gravity', icon: FlaskConical },
  { value: 'packaging', label: 'Packaging', icon: BottleWine },
] as const;

type Tab = (typeof TABS)[number]['value'];

const FIRST_TAB: Record<Stage, Tab> = {
  planned: 'brewDay',
  brewing: 'brewDay',
  fermenting: 'gravity',
  packaged: 'packaging',
  archived: 'gravity',
};

export function BatchScreen({ batch }: { batch: Batch }): ReactElement {
  const { open } = useSheets();
  const [tab, setTab] = useState<Tab>(FIRST_TAB[batch.stage]);
  // Once shown it stays mounted, so that a look at another tab keeps a half-filled docket.
  const [hasPackaging, setHasPackaging] = useState(false);
  if (tab === 'packaging' && !hasPackaging) setHasPackaging(true);
  const header = (
    <BatchHeader
      batch={batch}
      hasWholePlan={tab === 'brewDay'}
      isBrief={tab === 'packaging' && !!batch.packaging}
    />
  );

  return (
    <Screen
      title={batch.name}
      actions={
        <IconButton
          label="Menu"
          icon={EllipsisVertical}
          onPress={() => open(<BatchMenu batch={batch} />)}
        />
      }
      bar={<TabBar tabs={TABS} selected={tab} onSelect={setTab} />}
    >
      {tab === 'brewDay' && <BrewDayTab batch={batch} header={header} />}
      {tab === 'gravity' && <GravityTab batch={batch} header={header} />}
      {hasPackaging && (
        <Pane isShown={tab === 'packaging'}>
          <PackagingTab batch={batch} header={tab === 'packaging' && header} />
        </Pane>
      )}
    </Screen>
  );
}
