import type { Href } from 'expo-router';

export function getChatHref(chatId: string): Href {
  return { pathname: '/chats/[chatId]', params: { chatId } };
}

export function getThreadHref(chatId: string, messageId: string): Href {
  return { pathname: '/chats/[chatId]/threads/[messageId]', params: { chatId, messageId } };
}
