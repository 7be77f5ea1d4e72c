import type { Href } from 'expo-router';

import type { MessageResponse } from '@/api/generated';

export function getConversationHref(conversationId: string): Href {
  return { pathname: '/conversations/[conversationId]', params: { conversationId } };
}

export function getScheduledMessageHref({ id, conversationId }: MessageResponse): Href {
  return { pathname: '/scheduled-messages/[messageId]', params: { messageId: id, conversationId } };
}
