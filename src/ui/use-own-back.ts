import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { interceptBack } from '@/platform/back';

import { goBack } from './Screen';

/** While `isActive`, every kind of Back calls `onBack`, and leaves the screen only through `leave`. */
export function useOwnBack(isActive: boolean, onBack: (leave: () => void) => void): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data }) => onBack(() => navigation.dispatch(data.action)));
  // A browser's own Back goes round the navigator's guard, so it is sent through it.
  const isFocused = useIsFocused();
  useEffect(
    () => (isActive && isFocused ? interceptBack(goBack) : undefined),
    [isActive, isFocused],
  );
}
