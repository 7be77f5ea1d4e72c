import { router } from 'expo-router';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';

import type { ChatResponse } from '@/api/generated';
import { Badge } from '@/components/ui/Badge';
import { showMenu } from '@/components/ui/dialogs';
import { ListRow } from '@/components/ui/ListRow';
import { formatListTime } from '@/lib/dates';
import { useDraft } from '@/sync/drafts';

import { ChatAvatar } from '../ChatAvatar';
import { getChatName, getShortName, useDirectory, type Directory } from '../directory';
import { useTogglePin } from '../mutations';
import { getChatHref } from '../navigation';
import { useUnsentStatus } from '../unsentStatus';
import { isPinned } from './chatSections';

export function ChatRow({ chat }: { chat: ChatResponse }) {
  const directory = useDirectory();
  const draft = useDraft(chat.id).trim();
  const unsentStatus = useUnsentStatus('chatId', chat.id);
  const { mutate: togglePin } = useTogglePin();
  const name = getChatName(directory, chat);
  const isUnread = chat.unreadCount > 0;
  const openMenu = () =>
    showMenu(name, [
      {
        label: isPinned(chat) ? 'Unpin' : 'Pin',
        icon: isPinned(chat) ? PinOff : Pin,
        onPress: () => togglePin(chat),
      },
    ]);
  return (
    <ListRow
      leading={<ChatAvatar type={chat.type} name={name} />}
      title={name}
      timestamp={formatListTime(chat.lastActivityAt)}
      description={draft ? `Draft: ${draft}` : getPreview(directory, chat)}
      isEmphasized={isUnread}
      badge={isUnread && <Badge color="accentInfo" label={`${chat.unreadCount} new`} />}
      footer={unsentStatus && <Badge {...unsentStatus} />}
      onPress={() => router.push(getChatHref(chat.id))}
      onLongPress={openMenu}
      accessibilityActions={[{ name: 'longpress', label: 'Chat actions' }]}
      onAccessibilityAction={openMenu}
    />
  );
}

function getPreview(directory: Directory, { type, lastMessage }: ChatResponse): string {
  if (!lastMessage) return 'No messages yet';
  const { authorId, parentId, preview } = lastMessage;
  if (parentId) return `${getShortName(directory, authorId)} in a thread: ${preview}`;
  if (type === 'dm' && authorId !== directory.currentUserId) return preview;
  return `${getShortName(directory, authorId)}: ${preview}`;
}
