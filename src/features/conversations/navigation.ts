import type { Href } from 'expo-router';

export function getConversationHref(conversationId: string): Href {
  return { pathname: '/conversations/[conversationId]', params: { conversationId } };
}
