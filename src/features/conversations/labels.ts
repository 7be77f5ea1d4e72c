import type { LucideIcon } from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';

import type { Channel, ContactResponse, ConversationResponse } from '@/api/generated';
import type { StatusProps } from '@/components/ui/Badge';
import { getContactName } from '@/features/contacts/contactName';
import { joinNames } from '@/lib/text';

export const MAX_GROUP_SIZE = 10;

export const CHANNEL_LABELS: Record<Channel, StatusProps & { icon: LucideIcon }> = {
  sms: { label: 'SMS', icon: MessageSquare },
  chat_network: { label: 'Chat network', icon: MessageCircle },
};

/** A household shares its last name: "Linda and Tom Becker". */
export function getConversationTitle({ contacts }: ConversationResponse): string {
  const lastName = contacts[0]?.name?.split(' ').at(-1);
  const isHousehold = contacts.every(({ name, firstName }) => name === `${firstName} ${lastName}`);
  return isHousehold
    ? `${joinNames(contacts.map(getShortName))} ${lastName}`
    : joinNames(contacts.map(getContactName));
}

export function getShortName(contact: ContactResponse): string {
  return contact.firstName ?? getContactName(contact);
}
