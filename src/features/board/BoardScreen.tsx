import { useQuery, useQueryClient } from '@tanstack/react-query';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';

import type { BoardSort } from '@/store/types';
import { IconButton } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { MenuSheet } from '@/ui/sheet/MenuSheet';
import { useSheets } from '@/ui/sheet/SheetHost';
import { Loading } from '@/ui/states';

import { useStageCounts } from '../log/queries';

import { Board } from './Board';
import { BoardMenu } from './BoardMenu';
import { rememberedSort, rememberSort, SORT_NAMES, SORTS } from './sort';

const SORT = ['board-sort'];

export function BoardScreen(): ReactElement {
  const { open } = useSheets();
  const client = useQueryClient();
  const sort = useQuery({ queryKey: SORT, queryFn: rememberedSort }).data;
  const hasBatches = !!useStageCounts()?.all;

  const sortItem = (each: BoardSort) => ({
    label: SORT_NAMES[each],
    isSelected: each === sort,
    onPress(): void {
      client.setQueryData(SORT, each);
      rememberSort(each);
    },
  });

  return (
    <Screen
      isRoot
      title="Batch Log"
      actions={
        <>
          {hasBatches && (
            <IconButton
              label="Sort"
              icon={ArrowDownUp}
              onPress={() => open(<MenuSheet title="Sort by" items={SORTS.map(sortItem)} />)}
            />
          )}
          <IconButton label="Menu" icon={Menu} onPress={() => open(<BoardMenu />)} />
        </>
      }
    >
      {sort ? <Board sort={sort} /> : <Loading />}
    </Screen>
  );
}
