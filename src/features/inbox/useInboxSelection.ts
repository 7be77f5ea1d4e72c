import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { createStore, useStore } from 'zustand';

import { setReadState, type ConversationResponse } from '@/api/generated';
import { showToast } from '@/components/ui/toasts';
import { cacheConversation } from '@/features/conversations/cache';
import { playHaptic } from '@/lib/haptics';

const MAX_SELECTION_SIZE = 100;

interface InboxSelection {
  selection: ConversationResponse[];
  toggleConversation(conversation: ConversationResponse): void;
  clearSelection(): void;
}

/** A store's actions keep their identity, so passing them to rows renders none again. */
function createSelectionStore() {
  return createStore<InboxSelection>((setState, getState) => ({
    selection: [],
    toggleConversation(conversation) {
      playHaptic('selection');
      const { selection } = getState();
      const others = selection.filter(({ id }) => id !== conversation.id);
      if (others.length < selection.length) return setState({ selection: others });
      if (selection.length === MAX_SELECTION_SIZE)
        return showToast(`You can select up to ${MAX_SELECTION_SIZE} conversations.`, 'error');
      setState({ selection: [...selection, conversation] });
    },
    clearSelection: () => setState({ selection: [] }),
  }));
}

/** The Inbox is in selection mode while `selection` is not empty. */
export function useInboxSelection(): InboxSelection {
  const [store] = useState(createSelectionStore);
  const state = useStore(store);
  const handlesBack = useIsFocused() && state.selection.length > 0;

  useEffect(() => {
    if (!handlesBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      store.getState().clearSelection();
      return true;
    });
    return () => subscription.remove();
  }, [handlesBack, store]);

  return state;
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
