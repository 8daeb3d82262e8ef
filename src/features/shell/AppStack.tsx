import { useQueryClient } from '@tanstack/react-query';
import { Stack, useIsFocused } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import { View } from '@/ui/plain';
import { useColors } from '@/ui/theme';

import { coverLists } from '../log/refresh';
import { ScreenCrash } from '../recovery/CrashScreen';

function HiddenWhileCovered({ children }: { children: ReactNode }): ReactElement {
  const visibility: object = { visibility: useIsFocused() ? 'visible' : 'hidden' };
  return <View style={[{ flex: 1 }, visibility]}>{children}</View>;
}

// In a browser the stack takes a covered screen out of the layout. A list there then measures every
// row as having no height, and mounts them all. So it stays laid out, as on a phone, but unseen.
const KEEPS_LAYOUT = Platform.OS === 'web';
const screenLayout: ComponentProps<typeof Stack>['screenLayout'] = ({ children }) => (
  <HiddenWhileCovered>{children}</HiddenWhileCovered>
);

export function AppStack(): ReactElement {
  const client = useQueryClient();
  return (
    <Stack
      screenListeners={({ route }) => ({
        focus: () => coverLists(client, route.name === 'batch/[id]'),
      })}
      unstable_screenErrorBoundary={ScreenCrash}
      screenLayout={KEEPS_LAYOUT ? screenLayout : undefined}
      screenOptions={{
        headerShown: false,
        presentation: KEEPS_LAYOUT ? 'transparentModal' : 'card',
        contentStyle: { backgroundColor: useColors().ground },
      }}
    />
  );
}
