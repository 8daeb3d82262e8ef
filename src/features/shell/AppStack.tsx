import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useColors } from '@/ui/theme';

import { ScreenCrash } from '../recovery/CrashScreen';

export function AppStack(): ReactElement {
  return (
    <Stack
      unstable_screenErrorBoundary={ScreenCrash}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().ground } }}
    />
  );
}
