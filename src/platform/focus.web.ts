import type { GestureResponderEvent, View } from 'react-native';

// A browser knows where its focus is.
export function notePress(_press?: GestureResponderEvent): void {}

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
  if (!element.contains(document.activeElement))
    element.querySelector('button')?.focus({ preventScroll: true });
}
