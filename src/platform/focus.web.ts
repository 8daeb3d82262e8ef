import type { KeyboardEvent } from 'react';
import type { GestureResponderEvent, PressableProps, View } from 'react-native';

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

// react-native-web does this for buttons alone.
export function pressOnSpace({ role }: PressableProps): object {
  if (role !== 'radio' && role !== 'checkbox' && role !== 'tab') return {};
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      event.currentTarget.click();
    },
  };
}
