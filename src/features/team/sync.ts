import { useSessionStore } from '@/sync/session';
import type { SyncModule } from '@/sync/syncEngine';

import { applyChatEvent } from './cache';
import { teamMessageKind } from './outbox';

export const teamSync: SyncModule = {
  outboxKinds: [teamMessageKind],
  handleEvent: (event, queryClient) =>
    applyChatEvent(queryClient, event, useSessionStore.getState().session?.userId),
};
