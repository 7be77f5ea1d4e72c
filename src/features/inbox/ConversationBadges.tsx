import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';

import type { ConversationResponse } from '@/api/generated';
import { Badge, StatusLabel } from '@/components/ui/Badge';
import { CallbackBadge } from '@/features/callbackChecks/CallbackBadge';
import { OptedOutBadge } from '@/features/contacts/ContactRow';
import {
  getScheduledStatus,
  getUndeliveredStatus,
} from '@/features/conversations/history/deliveryStatus';
import { CHANNEL_LABELS } from '@/features/conversations/labels';
import { clientMessageKind } from '@/features/conversations/outbox';
import { useOutboxEntries } from '@/sync/outbox';

export function ConversationBadges({ conversation }: { conversation: ConversationResponse }) {
  return (
    <>
      <StatusLabel {...CHANNEL_LABELS[conversation.channel]} />
      {conversation.unreadCount > 0 && <Badge color="accentInfo" label="Unread" />}
      <CallbackBadge conversationId={conversation.id} />
      {conversation.nextScheduledFor && (
        <Badge {...getScheduledStatus(conversation.nextScheduledFor)} />
      )}
      {conversation.contacts.some((contact) => contact.optedOut) && <OptedOutBadge />}
      <DeliveryBadge conversation={conversation} />
    </>
  );
}

/** Shows that the outbox holds a message, or that the last message failed or was canceled. */
function DeliveryBadge({ conversation }: { conversation: ConversationResponse }) {
  const entries = useOutboxEntries(clientMessageKind, conversation.id);
  if (entries.some((entry) => entry.errorMessage))
    return <Badge icon={CircleAlert} color="accentDanger" label="Not sent" />;
  if (entries.length > 0) return <Badge icon={Hourglass} label="Waiting to send" />;
  const reason = conversation.lastMessageStatusReason;
  return reason && <Badge {...getUndeliveredStatus(reason)} />;
}
