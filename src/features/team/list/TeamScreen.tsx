import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router, useScrollToTop } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import Hash from 'lucide-react-native/icons/hash';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useRef } from 'react';

import { QueryPlaceholder } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { usePullToRefresh } from '@/components/common/usePullToRefresh';
import { IconButton } from '@/components/ui/Button';
import { showMenu } from '@/components/ui/dialogs';
import { TabHeader } from '@/components/ui/headers';
import { ListHeading } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/placeholders';
import { PRESENCE_STATUSES } from '@/features/account/presence';
import { currentUserQuery, teammatesQuery } from '@/features/account/queries';
import { usePresencePicker } from '@/features/account/usePresencePicker';

import { chatsQuery } from '../queries';
import { ChatRow } from './ChatRow';
import { buildChatListItems, type ChatListItem } from './chatSections';
import { TeammateCards } from './TeammateCards';

export function TeamScreen() {
  const queryClient = useQueryClient();
  const chatListQuery = useQuery(chatsQuery);
  const chats = chatListQuery.data;
  const refreshProps = usePullToRefresh(() =>
    Promise.all([chatListQuery.refetch(), queryClient.refetchQueries(teammatesQuery)]),
  );
  const listRef = useRef<FlashListRef<ChatListItem>>(null);
  useScrollToTop(listRef);

  return (
    <Screen header={<TabHeader title="Team" actions={<TeamActions />} />}>
      <FlashList
        ref={listRef}
        data={chats && buildChatListItems(chats)}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind}
        renderItem={renderListItem}
        {...refreshProps}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={TeammateCards}
        ListEmptyComponent={chats ? <NoChats /> : <QueryPlaceholder query={chatListQuery} />}
      />
    </Screen>
  );
}

function renderListItem({ item }: { item: ChatListItem }) {
  if (item.kind === 'chat') return <ChatRow chat={item.chat} />;
  return <ListHeading title={item.title} icon={item.id === 'pinned' ? Pin : undefined} />;
}

function TeamActions() {
  const user = useQuery(currentUserQuery).data;
  const openPresencePicker = usePresencePicker();
  const status = user && PRESENCE_STATUSES[user.presence];
  return (
    <>
      {status && (
        <IconButton
          {...status}
          label={`Your status: ${status.label}`}
          variant="secondary"
          onPress={openPresencePicker}
        />
      )}
      <IconButton
        icon={Search}
        label="Search team chats"
        variant="secondary"
        onPress={() => router.push('/search')}
      />
      <IconButton icon={Plus} label="New chat" variant="primary" onPress={showNewChatMenu} />
    </>
  );
}

function NoChats() {
  return (
    <EmptyState
      icon={Users}
      title="No team chats"
      description="Message a teammate, or start a group or channel."
      action={{ label: 'Start a chat', onPress: showNewChatMenu }}
    />
  );
}

function showNewChatMenu(): Promise<void> {
  return showMenu('New chat', [
    {
      label: 'Direct message',
      icon: MessageCircle,
      onPress: () => router.push('/chats/new-message'),
    },
    {
      label: 'New group',
      description: 'Private to its members',
      icon: Users,
      onPress: () => router.push('/chats/new-group'),
    },
    {
      label: 'New channel',
      description: 'Anyone on your team can join',
      icon: Hash,
      onPress: () => router.push('/chats/new-channel'),
    },
    { label: 'Browse channels', icon: Compass, onPress: () => router.push('/chats/channels') },
  ]);
}
