import { keepPreviousData, queryOptions } from '@tanstack/react-query';

import {
  listAutomations,
  listSkippedContacts,
  previewAutomation,
  type AutomationDraft,
} from '@/api/generated';
import { createPagedQuery, fetchAllPages, TEMPORARY_QUERY } from '@/sync/pagedQuery';

/** Lists of contacts that only the server can compute. Events refetch them. */
export const RECIPIENTS_KEY = ['automationRecipients'];

export const automationsQuery = queryOptions({
  queryKey: ['automations'],
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) => listAutomations({ query: { cursor }, signal })),
});

export function createPreviewQuery(draft: AutomationDraft) {
  return queryOptions({
    ...TEMPORARY_QUERY,
    queryKey: [...RECIPIENTS_KEY, 'preview', draft],
    queryFn: ({ signal }) => previewAutomation({ body: draft, signal }),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function createSkippedContactsQuery(automationId: string) {
  return {
    ...createPagedQuery([...RECIPIENTS_KEY, 'skipped', automationId], (cursor, signal) =>
      listSkippedContacts({
        path: { automation_id: automationId },
        query: { cursor, limit: 10 },
        signal,
      }),
    ),
    ...TEMPORARY_QUERY,
  };
}
