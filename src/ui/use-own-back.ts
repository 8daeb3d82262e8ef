import { router, useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, useRoute } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { interceptBack } from '@/platform/back';

import { goBack } from './Screen';

/** While `isActive`, every kind of Back calls `onBack`, and leaves the screen only through `leave`. */
export function useOwnBack(isActive: boolean, onBack: (leave: () => void) => void): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  usePreventRemove(isActive, ({ data }) => {
    // Screens above this one still go: they were on their way out, and may have nothing to show.
    const { routes } = navigation.getState()!;
    const above = routes.length - 1 - routes.findIndex((route) => route.key === key);
    if (above > 0) router.dismiss(above);
    onBack(() => navigation.dispatch(data.action));
  });
  // A browser's own Back goes round the navigator's guard, so it is sent through it.
  const isFocused = useIsFocused();
  useEffect(
    () => (isActive && isFocused ? interceptBack(goBack) : undefined),
    [isActive, isFocused],
  );
}
