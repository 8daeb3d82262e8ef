import type { GestureResponderEvent, View } from 'react-native';

let wasPressedByKey = true;

// A browser knows where its focus is, but after a press that left it alone, not whether to ring it.
export function notePress(press?: GestureResponderEvent): void {
  wasPressedByKey = !(press?.nativeEvent as UIEvent | undefined)?.detail;
}

export function rememberFocus(): () => void {
  const focused = document.activeElement as HTMLElement | null;
  return () => {
    // Unless the brewer has put it somewhere in the meantime.
    const isFree =
      document.activeElement === document.body || document.activeElement?.closest('[inert]');
    if (isFree) focused?.focus({ preventScroll: true });
  };
}

export function focusWithin(view: View): void {
  const element = view as unknown as HTMLElement;
  const how = { preventScroll: true, focusVisible: wasPressedByKey };
  if (!element.contains(document.activeElement)) element.querySelector('button')?.focus(how);
}
