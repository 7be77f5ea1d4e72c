import { ExpoRoot } from 'expo-router';
import { useEffect, type ComponentProps } from 'react';

import { configureApi } from '@/api/client';
import { restoreDeviceSettings } from '@/features/settings/deviceSettings';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';
import { expireSession, getSessionToken, restoreSession } from '@/sync/session';

interface RootProps {
  services: Services;
  routes: ComponentProps<typeof ExpoRoot>['context'];
  /** The first path to show, if not the one that launched the app. */
  initialPath?: string;
}

export function Root({ services, routes, initialPath }: RootProps) {
  useEffect(() => {
    configureApi({
      apiUrl: services.apiUrl,
      getToken: getSessionToken,
      onUnauthorized: () => expireSession(services.secureStorage),
    });
    // The settings come first, so that no screen shows before the app lock.
    void restoreDeviceSettings().then(() => restoreSession(services.secureStorage));
  }, [services]);

  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} location={initialPath} />
    </ServicesContext>
  );
}
