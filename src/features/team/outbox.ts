import { sendChatMessage } from '@/api/generated';
import { getMediaIds, type OutboxKind } from '@/sync/outbox';

import { cacheChatMessage } from './cache';

export interface TeamMessagePayload {
  chatId: string;
  parentId: string | null;
  body: string;
}

/** An entry's `threadId` is its root message's id, or else its chat's. */
export const teamMessageKind: OutboxKind<TeamMessagePayload> = {
  name: 'team-message',
  async send(entry, queryClient) {
    const { chatId, parentId, body } = entry.payload;
    const message = await sendChatMessage({
      path: { chat_id: chatId },
      body: { id: entry.id, parentId, body, mediaIds: getMediaIds(entry) },
    });
    cacheChatMessage(queryClient, message);
  },
};
