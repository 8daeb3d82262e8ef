import { SplashScreen } from 'expo-router';

export { AppCrash as ErrorBoundary } from '@/features/recovery/CrashScreen';
export { AppShell as default } from '@/features/shell/AppShell';

// It stays while the log opens, until the first `Screen` shows.
void SplashScreen.preventAutoHideAsync();

// A link into the app still has the board behind it.
export const unstable_settings = { anchor: 'index' };
