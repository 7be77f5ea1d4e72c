import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { startConversation, type Channel, type ConversationResponse } from '@/api/generated';

import { cacheConversation } from './cache';
import { listCachedConversations } from './queries';
import { useOpenConversation } from './useOpenConversation';

interface Recipients {
  /** E.164 numbers. */
  phones: string[];
  channel?: Channel;
}

/** Opens the conversation with the given recipients, creating it if needed. */
export function useStartConversation(navigationMethod: 'push' | 'replace' = 'push') {
  const queryClient = useQueryClient();
  const openConversation = useOpenConversation(navigationMethod);
  return useMutation({
    async mutationFn({ phones, channel = 'sms' }: Recipients) {
      const cachedConversation = findCachedConversation(queryClient, phones, channel);
      if (cachedConversation) return cachedConversation;
      const conversation = await startConversation({ body: { id: randomUUID(), phones, channel } });
      cacheConversation(queryClient, conversation);
      return conversation;
    },
    onSuccess: ({ id }) => openConversation(id),
  });
}

function findCachedConversation(
  queryClient: QueryClient,
  phones: string[],
  channel: Channel,
): ConversationResponse | undefined {
  return listCachedConversations(queryClient).find(
    (conversation) =>
      conversation.channel === channel &&
      conversation.contacts.length === phones.length &&
      conversation.contacts.every(({ phone }) => phones.includes(phone)),
  );
}
