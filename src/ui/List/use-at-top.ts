import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** At rest at its top, where it opens and where a sort leaves it, a list draws no rows in reserve. */
export function useAtTop(): [isAtTop: boolean, onScroll: ScrollViewProps['onScroll']] {
  const [isAtTop, setIsAtTop] = useState(true);
  return [isAtTop, ({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)];
}
