import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';

import type { Channel, ConversationResponse } from '@/api/generated';
import type { StatusProps } from '@/components/ui/Badge';
import { getContactName } from '@/features/contacts/contactName';
import { joinNames } from '@/lib/text';

export const CHANNEL_LABELS: Record<Channel, StatusProps> = {
  sms: { label: 'SMS', icon: MessageSquare },
  chat_network: { label: 'Chat network', icon: MessageCircle },
};

export function getConversationTitle({ contacts }: ConversationResponse): string {
  return joinNames(contacts.map(getContactName));
}
