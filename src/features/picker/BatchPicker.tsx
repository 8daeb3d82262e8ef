import SearchX from '@lucide/icons/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';

import { STAGE_NAMES } from '@/domain/words';
import { List } from '@/ui/List';
import { SearchField } from '@/ui/fields/TextField';
import { Checkbox } from '@/ui/fields/choices';
import { Column } from '@/ui/layout';
import { View } from '@/ui/plain';
import { EmptyState, ErrorState, Loading } from '@/ui/states';
import { space, themed } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';
import { useSummaries } from '../log/queries';

interface Props {
  /** Ids, in the order in which they were ticked. */
  selected: string[];
  onChange(selected: string[]): void;
  /** Once this many are ticked, the rest are disabled. */
  limit?: number;
  /** Scrolls with the list, above its search field. */
  header?: ReactNode;
}

/** A searchable list of every batch, to tick some. It fills a `Screen`. */
export function BatchPicker({ selected, onChange, limit = Infinity, header }: Props): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const [search, setSearch] = useState('');
  const { summaries, error, loadMore, retry } = useSummaries({
    stage: 'all',
    sort: 'newest',
    search,
  });

  if (error) return <ErrorState title="The batches cannot be read" error={error} onRetry={retry} />;
  if (!summaries) return <Loading />;
  return (
    <List
      data={summaries}
      extraData={selected}
      keyExtractor={({ id }) => id}
      onEndReached={loadMore}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
          <SearchField placeholder="Name, style or notes" value={search} onChange={setSearch} />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No batches here"
          text={search ? 'Nothing matches this search.' : 'Start a batch on the board first.'}
        />
      }
      renderItem={({ item: { id, name, style, stage, figures } }) => {
        const isTicked = selected.includes(id);
        const detail = [
          STAGE_NAMES[stage],
          figures.brewDate && display.day(figures.brewDate),
          style,
        ];
        return (
          <View style={styles.row}>
            <Checkbox
              label={name}
              detail={detail.filter(Boolean).join(' · ')}
              checked={isTicked}
              disabled={!isTicked && selected.length >= limit}
              onChange={() =>
                onChange(isTicked ? selected.filter((other) => other !== id) : [...selected, id])
              }
            />
          </View>
        );
      }}
    />
  );
}

const useStyles = themed((colors) => ({
  list: { padding: space.lg },
  header: { paddingBottom: space.sm },
  row: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.rule },
}));
