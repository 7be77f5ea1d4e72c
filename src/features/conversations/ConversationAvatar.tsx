import Users from 'lucide-react-native/icons/users';

import type { ContactResponse } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';

export function ConversationAvatar({ contacts }: { contacts: readonly ContactResponse[] }) {
  return contacts.length > 1 ? <Avatar icon={Users} /> : <Avatar name={contacts[0]?.name} />;
}
