import { sendMessage, type ConversationResponse, type SendMessageRequest } from '@/api/generated';
import { showToast } from '@/components/ui/toasts';
import type { LocalAttachment } from '@/sync/attachments';
import { addToOutbox, getMediaIds, type OutboxKind } from '@/sync/outbox';

import { cacheMessage } from './cache';
import type { Schedule } from './scheduling/sendTimes';

export type ClientMessagePayload = Omit<SendMessageRequest, 'id' | 'mediaIds'>;

export const clientMessageKind: OutboxKind<ClientMessagePayload> = {
  name: 'client-message',
  async send(entry, queryClient) {
    const message = await sendMessage({
      path: { conversation_id: entry.threadId },
      body: { id: entry.id, ...entry.payload, mediaIds: getMediaIds(entry) },
    });
    cacheMessage(queryClient, message);
  },
};

interface MessageContent {
  body: string;
  templateId?: string;
  attachments?: LocalAttachment[];
}

/** Resolves to false, after telling the user, if the phone could not store the message. */
export async function queueClientMessage(
  { id, lastInboundAt }: ConversationResponse,
  { attachments, ...content }: MessageContent,
  schedule?: Schedule,
): Promise<boolean> {
  const timing = schedule && {
    scheduledFor: schedule.sendTime.toISOString(),
    cancelsOnReply: schedule.cancelsOnReply,
    lastInboundAt,
  };
  try {
    await addToOutbox(clientMessageKind, id, { ...content, ...timing }, attachments);
    return true;
  } catch {
    showToast('Couldn’t save this message. Free up storage and try again.', 'error');
    return false;
  }
}
