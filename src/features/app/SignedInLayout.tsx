import { Stack } from 'expo-router';

import { CallProvider } from '@/features/calls/CallProvider';
import { PushConnector } from '@/features/notifications/PushConnector';
import { AppLock } from '@/features/settings/AppLock';
import { useSessionStore } from '@/sync/session';

import { SyncBoundary } from './SyncBoundary';

export function SignedInLayout() {
  const session = useSessionStore((state) => state.session);
  if (!session) return null;
  return (
    <SyncBoundary key={session.token} session={session}>
      <CallProvider>
        <AppLock>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            {/* Singular, so that returning to the call never leaves a second copy in the stack. */}
            <Stack.Screen
              name="call"
              dangerouslySingular
              options={{ animation: 'slide_from_bottom' }}
            />
          </Stack>
        </AppLock>
      </CallProvider>
      <PushConnector />
    </SyncBoundary>
  );
}
