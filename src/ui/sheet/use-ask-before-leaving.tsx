import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { interceptBack } from '@/platform/back';

import { goBack } from '../Screen';

import { ConfirmSheet } from './ConfirmSheet';
import { useSheets } from './SheetHost';

/** For a form on a screen. Guards Back, and gives the same guard for the form's own Cancel. */
export function useAskBeforeLeaving(hasUnsavedInput: boolean): (leave: () => void) => void {
  const navigation = useNavigation();
  const { open } = useSheets();

  const askFirst = (leave: () => void): void => {
    if (!hasUnsavedInput) return leave();
    open(
      <ConfirmSheet
        title="Discard what you entered?"
        text="It has not been saved."
        confirmLabel="Discard"
        danger
        onConfirm={leave}
      />,
    );
  };

  usePreventRemove(hasUnsavedInput, ({ data }) => askFirst(() => navigation.dispatch(data.action)));
  // A browser's own Back goes round the navigator's guard, so it is sent through it.
  const isFocused = useIsFocused();
  useEffect(
    () => (hasUnsavedInput && isFocused ? interceptBack(goBack) : undefined),
    [hasUnsavedInput, isFocused],
  );
  return askFirst;
}
