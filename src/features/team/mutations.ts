import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { createChat, pinChat, type ChatResponse } from '@/api/generated';

import { addChat, updateChat } from './cache';
import { isPinned } from './list/chatSections';
import { getChatHref } from './navigation';
import { chatsQuery } from './queries';

/** Takes a teammate's id, and opens the DM with them. An existing one also opens offline. */
export function useOpenDirectMessage(navigation: 'push' | 'replace') {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (teammateId: string) =>
      queryClient
        .getQueryData(chatsQuery.queryKey)
        ?.find(({ type, memberIds }) => type === 'dm' && memberIds.includes(teammateId)) ??
      // The server keeps one DM per pair, so a retry needs no stable id.
      createChat({ body: { id: randomUUID(), type: 'dm', memberIds: [teammateId] } }),
    onSuccess(chat) {
      addChat(queryClient, chat);
      router[navigation](getChatHref(chat.id));
    },
  });
}

export function useTogglePin() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (chat: ChatResponse) =>
      pinChat({ path: { chat_id: chat.id }, body: { isPinned: !isPinned(chat) } }),
    onSuccess: (chat) => updateChat(queryClient, chat),
  });
}
