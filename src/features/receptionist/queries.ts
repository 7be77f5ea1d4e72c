import { queryOptions } from '@tanstack/react-query';

import { getReceptionistSettings, listReceptionistMessages } from '@/api/generated';
import { createPagedQuery, TEMPORARY_QUERY } from '@/sync/pagedQuery';

export interface MessageListParameters {
  handled?: boolean;
  callId?: string;
}

export const MESSAGE_LISTS_KEY = ['receptionistMessages'];

export function createMessageListQuery(parameters: MessageListParameters) {
  return createPagedQuery([...MESSAGE_LISTS_KEY, parameters], (cursor, signal) =>
    listReceptionistMessages({ query: { cursor, ...parameters }, signal }),
  );
}

export const receptionistSettingsQuery = queryOptions({
  queryKey: ['receptionistSettings'],
  queryFn: ({ signal }) => getReceptionistSettings({ signal }),
  // Not kept, so that the form never starts from a script that another admin has since changed.
  ...TEMPORARY_QUERY,
  gcTime: 0,
});
