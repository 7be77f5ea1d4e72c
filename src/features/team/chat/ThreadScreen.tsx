import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ChatResponse } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { StatusLabel } from '@/components/ui/Badge';
import { StackHeader } from '@/components/ui/headers';

import { getChatTitle, useDirectory } from '../directory';
import { createRootMessageQuery, createTimelineQuery } from '../queries';
import { InternalBadge } from './InternalBadge';
import { markRepliesSeen, useReadMarker } from './readState';
import { TeamConversation } from './TeamConversation';

export function ThreadScreen({ chat, rootId }: { chat: ChatResponse; rootId: string }) {
  const directory = useDirectory();
  const rootQuery = useQuery(createRootMessageQuery(useQueryClient(), chat.id, rootId));
  const repliesQuery = useInfiniteQuery(createTimelineQuery(chat.id, rootId));
  const [seenSequence] = useState(chat.lastSequence);
  const replies = repliesQuery.data ?? [];
  const lastReplySequence = replies[0]?.sequence ?? 0;
  const unreadReplies = replies.filter(
    ({ sequence, authorId }) =>
      sequence > chat.readSequence && authorId !== directory.currentUserId,
  );
  // The chat has one read position, which must not pass unread messages outside this thread.
  useReadMarker(chat, unreadReplies.length === chat.unreadCount);
  useEffect(() => markRepliesSeen(rootId, lastReplySequence), [rootId, lastReplySequence]);

  const subtitle = (
    <>
      <InternalBadge />
      <StatusLabel label={getChatTitle(directory, chat)} />
    </>
  );
  return (
    <Screen header={<StackHeader title="Thread" subtitle={subtitle} hasSeparator />}>
      <QueryContent query={rootQuery}>
        {(root) => {
          const hasAllReplies = repliesQuery.data ? !repliesQuery.hasNextPage : !root.replyCount;
          return (
            <TeamConversation
              chat={chat}
              rootId={rootId}
              query={repliesQuery}
              messages={hasAllReplies ? [...replies, root] : replies}
              seenSequence={seenSequence}
              autoFocus={root.replyCount === 0}
            />
          );
        }}
      </QueryContent>
    </Screen>
  );
}
