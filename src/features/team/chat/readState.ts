import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

import { markChatRead, type ChatResponse } from '@/api/generated';
import { useIsInForeground } from '@/lib/appState';
import { useIsOffline } from '@/sync/connection';

import { updateChat } from '../cache';

/** The sequence of the newest reply shown since the app started, by root message id. */
const useSeenReplyStore = create<Record<string, number>>(() => ({}));

export function markRepliesSeen(rootId: string, sequence: number): void {
  useSeenReplyStore.setState({ [rootId]: sequence });
}

/** `seenSequence` is the chat's read position when it was opened. */
export function useHasNewReplies(
  rootId: string,
  lastReplySequence: number,
  seenSequence: number,
): boolean {
  return useSeenReplyStore(
    (sequences) => lastReplySequence > Math.max(seenSequence, sequences[rootId] ?? 0),
  );
}

/** Marks the chat read while its screen is visible and `showsUnreadMessages` is true. */
export function useReadMarker(
  { id, lastSequence, unreadCount }: ChatResponse,
  showsUnreadMessages: boolean,
): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOffline = useIsOffline();
  const shouldMarkRead =
    unreadCount > 0 && showsUnreadMessages && isFocused && isInForeground && !isOffline;

  useEffect(() => {
    if (!shouldMarkRead) return;
    markChatRead({ path: { chat_id: id }, body: { sequence: lastSequence } }).then(
      (chat) => updateChat(queryClient, chat),
      // The chat stays unread, and the next visit tries again.
      () => {},
    );
  }, [id, lastSequence, shouldMarkRead, queryClient]);
}
