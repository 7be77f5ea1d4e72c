import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import type { ConversationResponse } from '@/api/generated';
import { useHardwareBack } from '@/components/common/useHardwareBack';
import { showToast } from '@/components/ui/toasts';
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
  useHardwareBack(state.selection.length > 0, state.clearSelection);
  return state;
}
