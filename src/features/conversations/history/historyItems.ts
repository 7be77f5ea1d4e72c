import type { CallResponse, MessageResponse } from '@/api/generated';
import type { TimelineItem } from '@/components/common/messages/timelineRows';
import type { OutboxEntry } from '@/sync/outbox';

import type { ClientMessagePayload } from '../outbox';

export type HistoryItem = TimelineItem &
  (
    | { type: 'message'; message: MessageResponse }
    | { type: 'call'; call: CallResponse }
    | { type: 'unsent'; entry: OutboxEntry<ClientMessagePayload> }
  );

/** Orders messages and calls oldest first, then the outbox, then scheduled messages. */
export function buildHistoryItems(
  newestFirstMessages: readonly MessageResponse[],
  entries: readonly OutboxEntry<ClientMessagePayload>[],
  calls: readonly CallResponse[],
): HistoryItem[] {
  const messages = [...newestFirstMessages].reverse();
  const confirmedIds = new Set(messages.map(({ id }) => id));
  const pastItems = [
    ...messages.filter(({ status }) => status !== 'scheduled').map(createMessageItem),
    ...calls.map(createCallItem),
  ].sort(compareItems);
  return [
    ...pastItems,
    ...entries.filter(({ id }) => !confirmedIds.has(id)).map(createUnsentItem),
    ...messages.filter(({ status }) => status === 'scheduled').map(createMessageItem),
  ];
}

/** A client's message has the timestamp of the auto reply or cancellation that it causes. */
function compareItems(first: HistoryItem, second: HistoryItem): number {
  const differenceMs = Date.parse(first.occurredAt) - Date.parse(second.occurredAt);
  return differenceMs || Number(isInbound(second)) - Number(isInbound(first));
}

function isInbound(item: HistoryItem): boolean {
  return item.type === 'message' && item.message.direction === 'in';
}

function createMessageItem(message: MessageResponse): HistoryItem {
  // Only the last message of a group shows a state, so a group shares one.
  const isComplete = message.status === 'received' || message.status === 'delivered';
  const sharedState = [message.senderContactId, message.kind, message.archivedAt !== null].join();
  const groupKey = isComplete ? sharedState : message.id;
  return { type: 'message', id: message.id, occurredAt: message.occurredAt, groupKey, message };
}

function createCallItem(call: CallResponse): HistoryItem {
  return { type: 'call', id: call.id, occurredAt: call.startedAt, groupKey: call.id, call };
}

function createUnsentItem(entry: OutboxEntry<ClientMessagePayload>): HistoryItem {
  return { type: 'unsent', id: entry.id, occurredAt: entry.createdAt, groupKey: entry.id, entry };
}
