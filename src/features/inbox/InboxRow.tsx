import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { memo } from 'react';

import type { ConversationResponse } from '@/api/generated';
import { Badge, StatusLabel } from '@/components/ui/Badge';
import { showMenu } from '@/components/ui/dialogs';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/Section';
import { SwipeAction } from '@/components/ui/SwipeAction';
import { CallbackBadge } from '@/features/callbackChecks/CallbackBadge';
import { OptedOutBadge } from '@/features/contacts/ContactRow';
import { ConversationAvatar } from '@/features/conversations/ConversationAvatar';
import { getScheduledStatus } from '@/features/conversations/history/deliveryStatus';
import { CHANNEL_LABELS, getConversationTitle } from '@/features/conversations/labels';
import { getConversationHref } from '@/features/conversations/navigation';
import { clientMessageKind } from '@/features/conversations/outbox';
import {
  STOP_BLOCK_DELETE_LABEL,
  useStopBlockDelete,
} from '@/features/conversations/useStopBlockDelete';
import { formatListTime } from '@/lib/dates';
import { useDraft } from '@/sync/drafts';
import { useOutboxEntries } from '@/sync/outbox';

import { useSetReadState } from './useSetReadState';

interface InboxRowProps {
  conversation: ConversationResponse;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onToggleSelected(conversation: ConversationResponse): void;
}

export const InboxRow = memo(function InboxRow({
  conversation,
  isSelected,
  onToggleSelected,
}: InboxRowProps) {
  const { id, contacts, lastMessageAt, lastMessageDirection, lastMessagePreview } = conversation;
  const confirmStopBlockDelete = useStopBlockDelete();
  const { mutate: setReadState } = useSetReadState();
  const draft = useDraft(id).trim();
  const title = getConversationTitle(conversation);
  const preview =
    lastMessageDirection === 'out' ? `You: ${lastMessagePreview}` : lastMessagePreview;
  const stopBlockDelete = {
    label: STOP_BLOCK_DELETE_LABEL,
    icon: Ban,
    onPress: () => confirmStopBlockDelete(conversation),
  };
  const isUnread = conversation.unreadCount > 0;
  const content = {
    leading: <ConversationAvatar contacts={contacts} />,
    title,
    timestamp: lastMessageAt ? formatListTime(lastMessageAt) : undefined,
    description: draft ? `Draft: ${draft}` : preview,
    isEmphasized: isUnread,
    footer: <ConversationBadges conversation={conversation} />,
  };
  const toggleSelected = () => onToggleSelected(conversation);
  const openMenu = () =>
    showMenu(title, [
      {
        label: isUnread ? 'Mark read' : 'Mark unread',
        icon: isUnread ? MailOpen : Mail,
        onPress: () => setReadState({ conversations: [conversation], isUnread: !isUnread }),
      },
      { label: 'Select', icon: CircleCheck, onPress: toggleSelected },
      { ...stopBlockDelete, isDestructive: true },
    ]);

  if (isSelected !== undefined) {
    return (
      <ListRow
        {...content}
        role="checkbox"
        aria-checked={isSelected}
        trailing={<SelectionMark isSelected={isSelected} />}
        onPress={toggleSelected}
      />
    );
  }
  return (
    // Keyed, because the list recycles rows and would carry an open swipe to another one.
    <SwipeAction key={id} {...stopBlockDelete}>
      {(isRevealed) => (
        <ListRow
          {...content}
          disabled={isRevealed}
          onPress={() => router.push(getConversationHref(id))}
          onLongPress={openMenu}
          accessibilityActions={[{ name: 'longpress', label: 'Conversation actions' }]}
          onAccessibilityAction={openMenu}
        />
      )}
    </SwipeAction>
  );
});

function ConversationBadges({ conversation }: { conversation: ConversationResponse }) {
  const entries = useOutboxEntries(clientMessageKind, conversation.id);
  const hasFailedEntry = entries.some((entry) => entry.errorMessage);
  return (
    <>
      <StatusLabel {...CHANNEL_LABELS[conversation.channel]} />
      {conversation.unreadCount > 0 && <Badge color="accentInfo" label="Unread" />}
      <CallbackBadge conversationId={conversation.id} />
      {conversation.nextScheduledFor && (
        <Badge {...getScheduledStatus(conversation.nextScheduledFor)} />
      )}
      {conversation.contacts.some((contact) => contact.optedOut) && <OptedOutBadge />}
      {hasFailedEntry && <Badge icon={CircleAlert} color="accentDanger" label="Not sent" />}
      {!hasFailedEntry && entries.length > 0 && <Badge icon={Hourglass} label="Waiting to send" />}
    </>
  );
}
