import { sendChatMessage } from '@/api/generated';
import { getMediaIds, outboxStore, type OutboxKind } from '@/sync/outbox';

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

/** Covers the chat and its threads. */
export function useUnsentState(chatId: string): 'failed' | 'queued' | null {
  return outboxStore.useState((allEntries) => {
    const entries = allEntries.filter(
      ({ kind, payload }) =>
        kind === teamMessageKind.name && (payload as TeamMessagePayload).chatId === chatId,
    );
    if (entries.length === 0) return null;
    return entries.some(({ errorMessage }) => errorMessage) ? 'failed' : 'queued';
  });
}
