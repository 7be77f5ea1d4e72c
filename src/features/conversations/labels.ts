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

/** "Margaret Okafor", "Linda and Tom Becker" for a household, or "Linda, Sam and Tom" */
export function getConversationTitle({ contacts }: ConversationResponse): string {
  const lastName = contacts[0]?.name?.split(' ').at(-1);
  const isHousehold = contacts.every(({ name, firstName }) => name === `${firstName} ${lastName}`);
  if (isHousehold) return `${joinNames(contacts.map(getShortName))} ${lastName}`;
  return joinNames(contacts.map(contacts.length > 2 ? getShortName : getContactName));
}

export function getShortName(contact: ContactResponse): string {
  return contact.firstName ?? getContactName(contact);
}
