import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/platform/text-scale';
import { PAGE_WIDTH, space } from '@/ui/theme';

// Of small text, and on the wide side.
const LETTER_WIDTH = 8;

/** Whether a text fits one of `count` columns, in so many lines and with no word broken. */
export function useFits(count: number): (text: string, lines: number) => boolean {
  const width = Math.min(useWindowDimensions().width, PAGE_WIDTH) - 2 * space.lg;
  const letters = Math.floor(
    (width - (count - 1) * space.sm) / count / (LETTER_WIDTH * useTextScale()),
  );
  return (text, lines) => {
    const wrapped =
      text.match(new RegExp(`\\S(?:.{0,${Math.max(0, letters - 2)}}\\S)?(?=\\s|$)|\\S+`, 'g')) ??
      [];
    return wrapped.length <= lines && wrapped.every(({ length }) => length <= letters);
  };
}
