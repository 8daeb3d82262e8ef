import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { Text } from '@/ui/Text';
import { Column, Section } from '@/ui/layout';
import { space, themed } from '@/ui/theme';

export interface ListSection {
  title: string;
  intro?: string;
  /** Goes between the intro and the rows. */
  control?: ReactNode;
  count: number;
  /** How many rows show until the brewer asks for all. */
  shown: number;
  row(index: number): ReactElement;
}

type Line = { section: ListSection; at: number | 'head' | 'more' };

/** Sections of any length on one page. Only the rows in view are mounted. */
export function SectionedList({
  header,
  sections,
}: {
  header: ReactElement;
  sections: ListSection[];
}): ReactElement {
  const styles = useStyles();
  const [expanded, setExpanded] = useState<string[]>([]);

  const lines = sections.flatMap((section): Line[] => {
    const { title, count, shown } = section;
    if (count === 0) return [];
    const length = expanded.includes(title) || count <= shown + 1 ? count : shown;
    const rows = Array.from({ length }, (_row, at) => ({ section, at }));
    return [
      { section, at: 'head' },
      ...rows,
      ...(length < count ? [{ section, at: 'more' } as const] : []),
    ];
  });

  const renderItem = ({ item: { section, at } }: { item: Line }): ReactElement => {
    const { title, intro, control, count } = section;
    if (typeof at === 'number') return section.row(at);
    if (at === 'more') {
      const expand = (): void => setExpanded([...expanded, title]);
      return (
        <Button
          label={`Show all ${count}`}
          name={`Show all ${count}: ${title}`}
          kind="quiet"
          onPress={expand}
        />
      );
    }
    return (
      <Column style={styles.head}>
        <Section title={title}>
          {intro && (
            <Text variant="small" color="muted">
              {intro}
            </Text>
          )}
          {control}
        </Section>
      </Column>
    );
  };

  return (
    <List
      data={lines}
      renderItem={renderItem}
      keyExtractor={({ section, at }) => `${section.title} ${at}`}
      getItemType={({ section, at }) => (typeof at === 'number' ? section.title : at)}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      // So that a keyboard can scroll past rows that have nothing to press.
      tabIndex={0}
    />
  );
}

const useStyles = themed(() => ({ list: { padding: space.lg }, head: { paddingTop: space.xl } }));
