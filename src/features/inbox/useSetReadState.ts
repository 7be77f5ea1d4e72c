import { useMutation, useQueryClient } from '@tanstack/react-query';

import { setReadState, type ConversationResponse } from '@/api/generated';
import { cacheConversation } from '@/features/conversations/cache';

interface ReadStateChange {
  conversations: readonly ConversationResponse[];
  isUnread: boolean;
}

export function useSetReadState() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ conversations, isUnread }: ReadStateChange) =>
      setReadState({ body: { conversationIds: conversations.map(({ id }) => id), isUnread } }),
    onSuccess({ conversations }) {
      for (const conversation of conversations) cacheConversation(queryClient, conversation);
    },
  });
}
