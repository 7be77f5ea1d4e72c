import type { QueryClient } from '@tanstack/react-query';

import type { AutomationResponse } from '@/api/generated';
import { refetchCachedQueries, updateCachedQueries } from '@/sync/cacheUpdates';
import type { SyncModule } from '@/sync/syncEngine';

import { automationsQuery, RECIPIENTS_KEY } from './queries';

const RECIPIENT_EVENT_TYPES = [
  'automation.updated',
  'contact.updated',
  'template.updated',
  'user.updated',
];

export const automationSync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type === 'automation.updated') cacheAutomation(queryClient, event.automation);
    if (event.type === 'automation.deleted')
      removeCachedAutomation(queryClient, event.automationId);
    if (RECIPIENT_EVENT_TYPES.includes(event.type))
      refetchCachedQueries(queryClient, RECIPIENTS_KEY);
  },
};

export function cacheAutomation(queryClient: QueryClient, automation: AutomationResponse): void {
  updateCachedQueries<AutomationResponse[]>(queryClient, automationsQuery.queryKey, (items) =>
    items.some(({ id, version }) => id === automation.id && version > automation.version)
      ? items
      : [...items.filter(({ type }) => type !== automation.type), automation],
  );
}

export function removeCachedAutomation(queryClient: QueryClient, automationId: string): void {
  updateCachedQueries<AutomationResponse[]>(queryClient, automationsQuery.queryKey, (items) =>
    items.filter(({ id }) => id !== automationId),
  );
}
