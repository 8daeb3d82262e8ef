import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type Stage, STAGES } from '@/domain/batch';
import { STAGE_NAMES } from '@/domain/words';
import type { BoardSort } from '@/store/types';
import { IconButton } from '@/ui/Button';
import { SearchField } from '@/ui/fields/TextField';
import { Chip } from '@/ui/fields/choices';
import { Column, Row } from '@/ui/layout';
import { MenuSheet } from '@/ui/sheet/MenuSheet';
import { useSheets } from '@/ui/sheet/SheetHost';
import { space } from '@/ui/theme';

export interface Filters {
  stage: Stage | 'active';
  search: string;
  sort: BoardSort;
}

const SORTS: [BoardSort, string][] = [
  ['newest', 'Newest first'],
  ['name', 'Name'],
  ['stage', 'Stage'],
];

interface Props {
  filters: Filters;
  /** Left out during a search, which they take no account of. */
  counts?: Record<Filters['stage'], number>;
  onChange(change: Partial<Filters>): void;
}

export function BoardFilters({ filters, counts, onChange }: Props): ReactElement {
  const { open } = useSheets();
  const sorts = SORTS.map(([sort, label]) => ({
    label,
    isSelected: sort === filters.sort,
    onPress: () => onChange({ sort }),
  }));

  return (
    <Column gap="sm" style={styles.filters}>
      <Row gap="xs" style={styles.search}>
        <Column grow>
          <SearchField
            placeholder="Name, style or notes"
            value={filters.search}
            onChange={(search) => onChange({ search })}
          />
        </Column>
        <IconButton
          label="Sort"
          icon={ArrowDownUp}
          onPress={() => open(<MenuSheet title="Sort by" items={sorts} />)}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="radiogroup" aria-label="Stage" style={styles.chips}>
          {(['active', ...STAGES] as const).map((stage) => (
            <Chip
              key={stage}
              label={stage === 'active' ? 'All' : STAGE_NAMES[stage]}
              count={counts?.[stage]}
              selected={stage === filters.stage}
              onPress={() => onChange({ stage })}
            />
          ))}
        </View>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: space.md },
  search: { paddingLeft: space.lg, paddingRight: space.xs },
  chips: { flexDirection: 'row', gap: space.sm - 2, paddingHorizontal: space.lg },
});
