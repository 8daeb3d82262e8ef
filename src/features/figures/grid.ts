import { useWindowDimensions, type ViewStyle } from 'react-native';

import { useTextScale } from '@/platform/text-scale';
import { PAGE_WIDTH, space, TARGET, useIsCramped } from '@/ui/theme';

const ONE_LINE_WIDTH = 560;

/**
 * The widths that the head and the rows share. On a phone the name takes a line of its own,
 * and in large text the figures wrap as well, so the table never scrolls sideways.
 */
export function useGrid(): Record<'row' | 'heads' | 'name' | 'nameAndDate' | 'cell', ViewStyle> {
  const scale = Math.max(1, useTextScale());
  const width = Math.min(useWindowDimensions().width, PAGE_WIDTH);
  const isCramped = useIsCramped();
  const row = {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: space.lg,
  } as const;
  if (width / scale >= ONE_LINE_WIDTH) {
    const cell = { width: Math.max(TARGET * scale, width / 8), alignItems: 'flex-end' } as const;
    return { row, heads: { justifyContent: 'flex-end' }, name: { flex: 1 }, nameAndDate: {}, cell };
  }
  const cell = { width: isCramped ? '33%' : '20%', alignItems: 'flex-start' } as const;
  const nameAndDate = {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  } as const;
  return { row, heads: {}, name: { width: '100%' }, nameAndDate, cell };
}
