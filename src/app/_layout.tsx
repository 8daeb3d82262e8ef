export { AppCrash as ErrorBoundary } from '@/features/recovery/CrashScreen';
export { AppShell as default } from '@/features/shell/AppShell';

// A link into the app still has the board behind it.
export const unstable_settings = { anchor: 'index' };
