import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';

import { retryMessage, type ContactResponse, type MessageResponse } from '@/api/generated';
import { MessageTime } from '@/components/common/messages/MessageBubble';
import { StatusLabel } from '@/components/ui/Badge';
import { InlineButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { formatTime } from '@/lib/dates';

import { cacheMessage } from '../cache';
import { canBeMessaged } from '../consent';
import { getScheduledMessageHref } from '../navigation';
import { getScheduledStatus, listDeliveryStatuses, STATUS_EXPLANATIONS } from './deliveryStatus';

interface MessageFooterProps {
  message: MessageResponse;
  contacts: ContactResponse[];
}

export function MessageFooter({ message, contacts }: MessageFooterProps) {
  if (message.status === 'scheduled') {
    return (
      <>
        <StatusLabel {...getScheduledStatus(message.occurredAt)} />
        {message.cancelsOnReply && <StatusLabel label="unless they reply" />}
        <InlineButton label="Edit" onPress={() => router.push(getScheduledMessageHref(message))} />
      </>
    );
  }
  const explanation = message.statusReason && STATUS_EXPLANATIONS[message.statusReason];
  const canRetry = message.status === 'failed' && contacts.every(canBeMessaged);
  return (
    <>
      <MessageTime>{formatTime(message.occurredAt)}</MessageTime>
      {listDeliveryStatuses(message, contacts).map((status) => (
        <StatusLabel key={status.label} {...status} />
      ))}
      {message.archivedAt && <StatusLabel icon={ShieldCheck} label="Archived" />}
      {(explanation || canRetry) && (
        <Row justify="flex-end" style={styles.outcome}>
          {explanation && <StatusLabel label={explanation} />}
          {canRetry && <RetryButton messageId={message.id} />}
        </Row>
      )}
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

// A line of its own, so that Retry stays beside its cause.
const styles = StyleSheet.create({ outcome: { width: '100%' } });
