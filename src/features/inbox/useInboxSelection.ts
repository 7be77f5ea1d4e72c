import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { setReadState, type ConversationResponse } from '@/api/generated';
import { showToast } from '@/components/ui/toasts';
import { cacheConversation } from '@/features/conversations/cache';
import { playHaptic } from '@/lib/haptics';

const MAX_SELECTION_SIZE = 100;

/** The Inbox is in selection mode while `selection` is not empty. */
export function useInboxSelection() {
  const [selection, setSelection] = useState<ConversationResponse[]>([]);
  const handlesBack = useIsFocused() && selection.length > 0;

  useEffect(() => {
    if (!handlesBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelection([]);
      return true;
    });
    return () => subscription.remove();
  }, [handlesBack]);

  function toggleConversation(conversation: ConversationResponse) {
    playHaptic('selection');
    const others = selection.filter(({ id }) => id !== conversation.id);
    if (others.length < selection.length) return setSelection(others);
    if (selection.length === MAX_SELECTION_SIZE)
      return showToast(`You can select up to ${MAX_SELECTION_SIZE} conversations.`, 'error');
    setSelection([...selection, conversation]);
  }

  return { selection, toggleConversation, clearSelection: () => setSelection([]) };
}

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
