import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router, usePathname, type Href } from 'expo-router';
import { useEffect } from 'react';

import { registerPushToken } from '@/api/generated';
import { closeDialog } from '@/components/ui/dialogs';
import { useServices } from '@/services/context';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';

import { PUSH_PERMISSION_KEY, PUSH_REGISTRATION_KEY } from './queries';

/** Registers this device for the session's notifications, and opens the one that is tapped. */
export function PushConnector() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const pathname = usePathname();

  // A query, so that it runs again on each return to the app: the permission or token can change.
  useQuery({
    queryKey: PUSH_REGISTRATION_KEY,
    async queryFn() {
      const registration = await push.register();
      void queryClient.invalidateQueries({ queryKey: PUSH_PERMISSION_KEY });
      const isUnchanged = registration?.token === queryClient.getQueryData(PUSH_REGISTRATION_KEY);
      if (registration && !isUnchanged) {
        await registerPushToken({ body: { type: 'alert', ...registration } });
      }
      return registration?.token ?? null;
    },
    staleTime: 0,
    notifyOnChangeProps: [],
    ...TEMPORARY_QUERY,
  });

  useEffect(
    () =>
      push.onNotification(({ path }) => {
        closeDialog();
        router.navigate(path as Href);
      }),
    [push],
  );
  useEffect(() => push.setVisiblePath(pathname), [push, pathname]);
  return null;
}
