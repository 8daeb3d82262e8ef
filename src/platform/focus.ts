import {
  AccessibilityInfo,
  type GestureResponderEvent,
  type HostInstance,
  TextInput,
  type View,
} from 'react-native';

// A screen reader passes over what is still sliding in, or still hidden behind what is leaving.
const SETTLE_MS = 250;

let lastPressed: HostInstance | undefined;
let pendingMove: ReturnType<typeof setTimeout> | undefined;

function moveFocus(target: () => HostInstance | undefined): void {
  clearTimeout(pendingMove);
  pendingMove = setTimeout(() => {
    const view = target();
    if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  }, SETTLE_MS);
}

/** A phone does not say where a screen reader's focus is, but a press shows it. */
export function notePress(press?: GestureResponderEvent): void {
  lastPressed = press?.currentTarget;
}

/** Gives the function that puts the focus back where it is now. */
export function rememberFocus(): () => void {
  const control = lastPressed;
  return () => moveFocus(() => control);
}

/** Moves the focus into the view: to the field that is being typed in, if there is one. */
export function focusWithin(view: View): void {
  moveFocus(() => TextInput.State.currentlyFocusedInput() ?? view);
}
