import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import {
  markConversationRead,
  type ConversationResponse,
  type MessageResponse,
} from '@/api/generated';
import { useIsInForeground } from '@/lib/appState';
import { useIsOffline } from '@/sync/connection';

import { cacheConversation } from '../cache';

/** Marks the visible conversation read. Returns the first message that was unread when it opened. */
export function useReadMarker(
  { id, unreadCount, lastInboundAt }: ConversationResponse,
  newestFirstMessages: readonly MessageResponse[] = [],
): string | undefined {
  const queryClient = useQueryClient();
  const [stateAtOpen] = useState({ unreadCount, lastInboundAt });
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOffline = useIsOffline();
  const inboundMessages = newestFirstMessages.filter(({ direction }) => direction === 'in');
  // A conversation that was marked unread can lack an inbound message.
  const readThrough = (inboundMessages[0] ?? newestFirstMessages.at(-1))?.occurredAt;
  const shouldMarkRead = unreadCount > 0 && isFocused && isInForeground && !isOffline;

  useEffect(() => {
    if (!shouldMarkRead || !readThrough) return;
    markConversationRead({ path: { conversation_id: id }, body: { readThrough } }).then(
      (conversation) => cacheConversation(queryClient, conversation),
      // The conversation stays unread, and the next visit tries again.
      () => {},
    );
  }, [id, readThrough, shouldMarkRead, queryClient]);

  const newestIndex = inboundMessages.findIndex(
    ({ occurredAt }) => occurredAt === stateAtOpen.lastInboundAt,
  );
  if (stateAtOpen.unreadCount === 0 || newestIndex === -1) return undefined;
  return inboundMessages[newestIndex + stateAtOpen.unreadCount - 1]?.id;
}
