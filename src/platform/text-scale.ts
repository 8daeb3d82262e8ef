import { useWindowDimensions } from 'react-native';

/** What the app must multiply font sizes by. A phone scales text itself. */
export const FONT_SIZE_FACTOR: number = 1;

/** The user's text size, where 1 is the default. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
