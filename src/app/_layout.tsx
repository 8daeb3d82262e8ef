import { SplashScreen } from 'expo-router';

import { opening } from '@/features/shell/launch';

export { AppCrash as ErrorBoundary } from '@/features/recovery/CrashScreen';
export { AppShell as default } from '@/features/shell/AppShell';

// It stays while the log opens, until the first `Screen` shows.
void SplashScreen.preventAutoHideAsync();
opening.begin();

// A link into the app still has the board behind it.
export const unstable_settings = { anchor: 'index' };
