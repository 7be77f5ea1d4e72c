import type { SyncModule } from '@/sync/syncEngine';

import { cacheConversation, cacheMessage, cacheParticipant } from './cache';
import { clientMessageKind } from './outbox';

export const conversationSync: SyncModule = {
  outboxKinds: [clientMessageKind],
  handleEvent(event, queryClient) {
    switch (event.type) {
      case 'conversation.updated':
        return cacheConversation(queryClient, event.conversation);
      case 'message.new':
      case 'message.status':
        return cacheMessage(queryClient, event.message);
      case 'contact.updated':
        return cacheParticipant(queryClient, event.contact);
    }
  },
};
