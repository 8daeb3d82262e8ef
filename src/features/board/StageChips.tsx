import { useQuery } from '@tanstack/react-query';
import {
  type ComponentProps,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Stage } from '@/domain/batch';
import { STAGE_NAMES } from '@/domain/words';
import { Pill } from '@/ui/Pill';
import { measureWithin, View } from '@/ui/plain';
import { PAGE_WIDTH, space } from '@/ui/theme';

import { useToday } from '../display/DisplayProvider';
import { useLog } from '../log/LogProvider';
import { LISTS } from '../log/refresh';

export type Shelf = Stage | 'active' | 'ready';

const { archived, ...IN_USE } = STAGE_NAMES;
const NAMES: Record<Shelf, string> = { active: 'All', ...IN_USE, ready: 'Ready', archived };
export const SHELVES = Object.keys(NAMES) as Shelf[];

interface Props {
  shelf: Shelf;
  /** Left out during a search, which they take no account of. */
  counts?: Record<Stage | 'active', number>;
  onChange(shelf: Shelf): void;
}

/** The board's filter. It scrolls sideways, and keeps the chosen chip in sight. */
export function StageChips({ shelf: listed, counts, onChange }: Props): ReactElement {
  // The chip answers the tap at once, and the list follows when it has been read.
  const [tap, setTap] = useState({ shelf: listed, from: listed });
  if (tap.from !== listed) setTap({ shelf: listed, from: listed });
  const { shelf } = tap;
  const choose = (chosen: Shelf): void => {
    setTap((old) => ({ ...old, shelf: chosen }));
    onChange(chosen);
  };
  const log = useLog();
  const today = useToday();
  const ready = useQuery({
    queryKey: [LISTS, 'ready', today],
    queryFn: () => log.countReady(today),
  });
  const { width } = useWindowDimensions();
  const scroll = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chosen = useRef<View>(null);
  const centreChosen = (): void => {
    if (!chosen.current || !row.current) return;
    measureWithin(chosen.current, row.current, (x, _y, chipWidth) =>
      scroll.current?.scrollTo({
        x: Math.max(0, x - (Math.min(width, PAGE_WIDTH) - chipWidth) / 2),
      }),
    );
  };
  const onChosen = useEffectEvent(centreChosen);
  useEffect(() => onChosen(), [shelf]);

  return (
    <ScrollView
      ref={scroll}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={centreChosen}
      style={styles.strip}
    >
      <View ref={row} collapsable={false} role="radiogroup" aria-label="Stage" style={styles.chips}>
        {SHELVES.map((each) => (
          <Chip
            key={each}
            ref={each === shelf ? chosen : undefined}
            shelf={each}
            count={counts && (each === 'ready' ? ready.data : counts[each])}
            selected={each === shelf}
            onChange={choose}
          />
        ))}
      </View>
    </ScrollView>
  );
}

type ChipProps = Pick<ComponentProps<typeof Pill>, 'ref' | 'count' | 'selected'> &
  Pick<Props, 'shelf' | 'onChange'>;

// A component of its own, so that only the two chips that change are drawn again.
function Chip({ shelf, onChange, ref, count, selected }: ChipProps): ReactElement {
  return (
    <Pill
      label={NAMES[shelf]}
      onPress={() => onChange(shelf)}
      ref={ref}
      count={count}
      selected={selected}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    gap: space.sm - 2,
    paddingHorizontal: space.md,
    paddingVertical: 2,
  },
});
