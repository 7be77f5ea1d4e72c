export { CrashScreen as ErrorBoundary } from '@/features/app/FallbackScreens';
export { SignedInLayout as default } from '@/features/app/SignedInLayout';

// A screen opened by a link or a notification has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
