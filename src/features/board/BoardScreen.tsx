import ArrowDownUp from '@lucide/icons/icons/arrow-down-up';
import Menu from '@lucide/icons/icons/menu';
import type { ReactElement } from 'react';

import { IconButton } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useStageCounts } from '../log/queries';

import { Board } from './Board';
import { BoardMenu } from './BoardMenu';
import { SortSheet } from './SortSheet';
import { WarmUp } from './WarmUp';
import { useBoardView } from './use-board-view';

export function BoardScreen(): ReactElement {
  const { open } = useSheets();
  const view = useBoardView();
  const hasBatches = !!useStageCounts()?.all;
  const sort = (
    <IconButton label="Sort" icon={ArrowDownUp} onPress={() => open(<SortSheet view={view} />)} />
  );

  return (
    <Screen
      isRoot
      title="Batch Log"
      actions={
        <>
          {hasBatches && sort}
          <IconButton label="Menu" icon={Menu} onPress={() => open(<BoardMenu />)} />
        </>
      }
    >
      <Board view={view} />
      <WarmUp />
    </Screen>
  );
}
