import type { ChatMessageResponse } from '@/api/generated';
import type { TimelineItem } from '@/components/common/messages/timelineRows';
import type { OutboxEntry } from '@/sync/outbox';

import type { TeamMessagePayload } from '../outbox';

type TeamTimelineItem = TimelineItem &
  (
    | { type: 'message'; message: ChatMessageResponse }
    | { type: 'unsent'; entry: OutboxEntry<TeamMessagePayload> }
  );

/** Orders the messages oldest first, then the outbox. */
export function buildTimelineItems(
  newestFirstMessages: readonly ChatMessageResponse[],
  entries: readonly OutboxEntry<TeamMessagePayload>[],
): TeamTimelineItem[] {
  const confirmedIds = new Set(newestFirstMessages.map(({ id }) => id));
  const messageItems = newestFirstMessages.map((message) => ({
    type: 'message' as const,
    id: message.id,
    occurredAt: message.createdAt,
    // A thread's root is never grouped with its replies.
    groupKey: `${message.authorId} ${message.parentId}`,
    message,
  }));
  const unsentItems = entries
    .filter(({ id }) => !confirmedIds.has(id))
    .map((entry) => ({
      type: 'unsent' as const,
      id: entry.id,
      occurredAt: entry.createdAt,
      groupKey: entry.id,
      entry,
    }));
  return [...messageItems.reverse(), ...unsentItems];
}
