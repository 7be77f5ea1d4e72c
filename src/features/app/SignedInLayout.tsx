import { Stack } from 'expo-router';

import { useSessionStore } from '@/sync/session';

import { SyncBoundary } from './SyncBoundary';

export function SignedInLayout() {
  const session = useSessionStore((state) => state.session);
  if (!session) return null;
  return (
    <SyncBoundary key={session.token} session={session}>
      <Stack screenOptions={{ headerShown: false }} />
    </SyncBoundary>
  );
}
