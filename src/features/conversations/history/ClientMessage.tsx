import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { retryMessage, type MessageResponse } from '@/api/generated';
import { createCopyItem, createDeleteEntryItem } from '@/components/common/messages/menuItems';
import { MessageBubble, MessageTime } from '@/components/common/messages/MessageBubble';
import { OutboxStatus } from '@/components/common/messages/OutboxStatus';
import { StatusLabel } from '@/components/ui/Badge';
import { InlineButton } from '@/components/ui/Button';
import { showMenu } from '@/components/ui/dialogs';
import { formatTime } from '@/lib/dates';
import type { OutboxEntry } from '@/sync/outbox';

import { cacheMessage } from '../cache';
import type { ClientMessagePayload } from '../outbox';
import { getDeliveryStatus, getScheduledStatus, STATUS_EXPLANATIONS } from './deliveryStatus';

interface ClientMessageProps {
  message: MessageResponse;
  isLastInGroup: boolean;
}

export function ClientMessage({ message, isLastInGroup }: ClientMessageProps) {
  const isOwn = message.direction === 'out';
  const isUnsent = message.status === 'scheduled' || message.status === 'canceled';
  return (
    <MessageBubble
      body={message.body}
      isOwn={isOwn}
      variant={isUnsent ? 'outlined' : isOwn ? 'strong' : 'muted'}
      isLastInGroup={isLastInGroup}
      footer={isLastInGroup && <MessageFooter message={message} />}
      onOpenMenu={() => showMenu('Message', [createCopyItem(message.body)])}
    />
  );
}

export function UnsentMessage({ entry }: { entry: OutboxEntry<ClientMessagePayload> }) {
  const { body } = entry.payload;
  return (
    <MessageBubble
      body={body}
      isOwn
      variant="strong"
      isLastInGroup
      footer={<OutboxStatus entry={entry} />}
      onOpenMenu={() => showMenu('Message', [createCopyItem(body), createDeleteEntryItem(entry)])}
    />
  );
}

function MessageFooter({ message }: { message: MessageResponse }) {
  if (message.status === 'scheduled')
    return <StatusLabel {...getScheduledStatus(message.occurredAt)} />;
  const deliveryStatus = getDeliveryStatus(message);
  const explanation = message.statusReason && STATUS_EXPLANATIONS[message.statusReason];
  return (
    <>
      <MessageTime>{formatTime(message.occurredAt)}</MessageTime>
      {deliveryStatus && <StatusLabel {...deliveryStatus} />}
      {message.archivedAt && <StatusLabel icon={ShieldCheck} label="Archived" />}
      {explanation && <StatusLabel label={explanation} />}
      {message.status === 'failed' && <RetryButton messageId={message.id} />}
    </>
  );
}

function RetryButton({ messageId }: { messageId: string }) {
  const queryClient = useQueryClient();
  const retry = useMutation({
    mutationFn: () => retryMessage({ path: { message_id: messageId }, body: { id: randomUUID() } }),
    onSuccess: (message) => cacheMessage(queryClient, message),
  });
  return <InlineButton label="Retry" disabled={retry.isPending} onPress={() => retry.mutate()} />;
}
