import Hash from 'lucide-react-native/icons/hash';
import Users from 'lucide-react-native/icons/users';

import type { ChatType } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';

export function ChatAvatar({ type, name }: { type: ChatType; name: string }) {
  if (type === 'dm') return <Avatar name={name} />;
  return <Avatar shape="square" icon={type === 'channel' ? Hash : Users} />;
}
