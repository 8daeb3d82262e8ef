import type { MeasureLayoutOnSuccessCallback, View } from 'react-native';

export { Text as BaseText, Pressable, View } from 'react-native';
export { Circle, G, Line, Path, Rect, Svg } from 'react-native-svg';

/** Gives a view's place and size within one that holds it. */
export function measureWithin(
  view: View,
  holder: View,
  tell: MeasureLayoutOnSuccessCallback,
): void {
  view.measureLayout(holder, tell);
}
