import type { PressableProps, View } from 'react-native';

// A phone moves its own focus, for a screen reader and for a keyboard. A browser needs telling.

/** Gives the function that puts the focus back where it is now. */
export const rememberFocus = (): (() => void) => () => {};

/** Moves the focus into the view, unless it is there already. */
export function focusWithin(_view: View): void {}

/** Props that let the space bar work a radio button, a checkbox or a tab. */
export const pressOnSpace = (_control: PressableProps): object => ({});
