// react-native-web gives every box, text and shape its touch, layout and locale machinery, which
// is most of the time that it takes to draw a screen. These are the browser's own elements.
import type { MeasureLayoutOnSuccessCallback as Tell } from 'react-native';
import { UIManager } from 'react-native';

export { BaseText } from './web/BaseText';
export { Pressable } from './web/Pressable';
export { Svg } from './web/Svg';
export { View } from './web/View';

export const [Circle, G, Line, Path, Rect] = ['circle', 'g', 'line', 'path', 'rect'];

export function measureWithin(view: never, holder: never, tell: Tell): void {
  UIManager.measureLayout(view, holder, () => {}, tell);
}
