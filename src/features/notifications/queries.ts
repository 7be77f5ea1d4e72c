import { queryOptions, useQuery } from '@tanstack/react-query';

import { getNotificationPreferences } from '@/api/generated';
import { useServices } from '@/services/context';
import type { PushPermission } from '@/services/push';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';

export const PUSH_PERMISSION_KEY = ['pushPermission'];
export const PUSH_REGISTRATION_KEY = ['pushRegistration'];

export const notificationPreferencesQuery = queryOptions({
  queryKey: ['notificationPreferences'],
  queryFn: ({ signal }) => getNotificationPreferences({ signal }),
});

/** Read again on each return to the app, since the user changes it in the phone's settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: PUSH_PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    staleTime: 0,
    networkMode: 'always',
    ...TEMPORARY_QUERY,
  }).data;
}
