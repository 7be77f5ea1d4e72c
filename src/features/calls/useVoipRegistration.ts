import { useEffect } from 'react';

import { registerPushToken } from '@/api/generated';
import { useIsInForeground } from '@/lib/appState';
import { useServices } from '@/services/context';
import { useIsOffline } from '@/sync/connection';

/** Gives the server the token that makes this phone ring while the app is closed. */
export function useVoipRegistration(): void {
  const { systemCalls } = useServices();
  const isOffline = useIsOffline();
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (isOffline || !isInForeground) return;
    return systemCalls.subscribeToVoipToken((token) => {
      // A failure is retried at the next reconnect or return to the foreground.
      registerPushToken({ body: { type: 'voip', ...token } }).catch(() => {});
    });
  }, [systemCalls, isOffline, isInForeground]);
}
