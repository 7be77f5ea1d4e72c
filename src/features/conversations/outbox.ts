import { sendMessage, type SendMessageRequest } from '@/api/generated';
import type { OutboxKind } from '@/sync/outbox';

import { cacheMessage } from './cache';

export type ClientMessagePayload = Omit<SendMessageRequest, 'id'>;

export const clientMessageKind: OutboxKind<ClientMessagePayload> = {
  name: 'client-message',
  async send({ id, threadId, payload }, queryClient) {
    const message = await sendMessage({
      path: { conversation_id: threadId },
      body: { id, ...payload },
    });
    cacheMessage(queryClient, message);
  },
};
