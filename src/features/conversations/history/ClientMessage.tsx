import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Pencil from 'lucide-react-native/icons/pencil';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';

import type { ContactResponse, MessageKind, MessageResponse } from '@/api/generated';
import { MessageAttachments } from '@/components/common/media/MessageAttachments';
import { createCopyItem } from '@/components/common/messages/menuItems';
import { MessageBubble } from '@/components/common/messages/MessageBubble';
import { StatusLabel, type StatusProps } from '@/components/ui/Badge';
import { showMenu } from '@/components/ui/dialogs';
import { getContactName } from '@/features/contacts/contactName';

import { canBeMessaged } from '../consent';
import { getScheduledMessageHref } from '../navigation';
import { useCancelScheduledMessage } from '../scheduling/useCancelScheduledMessage';
import { MessageFooter } from './MessageFooter';

const ORIGIN_LABELS: Partial<Record<MessageKind, StatusProps>> = {
  auto_reply: { icon: MoonStar, label: 'Auto reply' },
  automation: { icon: Zap, label: 'Automation' },
};

interface ClientMessageProps {
  message: MessageResponse;
  /** The conversation's participants. */
  contacts: ContactResponse[];
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

export const ClientMessage = memo(function ClientMessage({
  message,
  contacts,
  isFirstInGroup,
  isLastInGroup,
}: ClientMessageProps) {
  const { confirmCancellation } = useCancelScheduledMessage(message.id);
  const isOwn = message.direction === 'out';
  const isScheduled = message.status === 'scheduled';
  const isUnsent = isScheduled || message.status === 'canceled';
  const variant = isUnsent ? 'outlined' : isOwn ? 'strong' : 'muted';
  const sender = contacts.length > 1 && contacts.find(({ id }) => id === message.senderContactId);
  const heading = sender ? { label: getContactName(sender) } : ORIGIN_LABELS[message.kind];

  const openMenu = () =>
    showMenu('Message', [
      createCopyItem(message.body),
      isScheduled && {
        label: 'Edit',
        icon: Pencil,
        onPress: () => router.push(getScheduledMessageHref(message)),
      },
      isScheduled && {
        label: 'Cancel message',
        icon: Ban,
        isDestructive: true,
        onPress: confirmCancellation,
      },
    ]);
  const hasMenu = message.body !== '' || isScheduled;

  return (
    <MessageBubble
      body={message.body}
      isOwn={isOwn}
      variant={variant}
      isLastInGroup={isLastInGroup}
      header={isFirstInGroup && heading && <StatusLabel {...heading} />}
      attachments={
        <MessageAttachments
          attachments={message.attachments}
          variant={variant}
          onOpenMenu={() => hasMenu && openMenu()}
        />
      }
      footer={isLastInGroup && <MessageFooter message={message} contacts={contacts} />}
      onOpenMenu={openMenu}
    />
  );
}, arePropsEqual);

/** Each message changes its contact's `lastContactAt`, which no bubble shows. */
function arePropsEqual(previous: ClientMessageProps, next: ClientMessageProps): boolean {
  const getComparedProps = ({ contacts, ...props }: ClientMessageProps) => ({
    ...props,
    hasConsent: contacts.every(canBeMessaged),
    names: contacts
      .flatMap(({ id, name, firstName, phone }) => [id, name, firstName, phone])
      .join(),
  });
  return shallow(getComparedProps(previous), getComparedProps(next));
}
