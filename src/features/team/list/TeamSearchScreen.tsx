import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import type { ChatMessageResponse, ChatResponse } from '@/api/generated';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { StackHeader } from '@/components/ui/headers';
import { ListHeading, ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/placeholders';
import { SearchField } from '@/components/ui/SearchField';
import { formatListTime } from '@/lib/dates';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { getChatTitle, getTeammateName, useDirectory } from '../directory';
import { matchesSearch } from '../matching';
import { getThreadHref } from '../navigation';
import { chatsQuery, createMessageSearchQuery } from '../queries';
import { ChatRow } from './ChatRow';
import { compareChats, type ChatListItem } from './chatSections';

type SearchItem = ChatListItem | { kind: 'message'; id: string; message: ChatMessageResponse };

/** Chat names are matched on the phone, so they are found offline too. */
export function TeamSearchScreen() {
  const directory = useDirectory();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const chats = useQuery(chatsQuery).data ?? [];
  const messagesQuery = useInfiniteQuery(createMessageSearchQuery(search));
  const matchingChats = chats
    .filter((chat) => search !== '' && matchesSearch(getChatTitle(directory, chat), search))
    .sort(compareChats);
  const items = [
    ...addHeading(
      'Chats',
      matchingChats.map((chat) => ({ kind: 'chat', id: chat.id, chat })),
    ),
    ...addHeading(
      'Messages',
      (messagesQuery.data ?? []).map((message) => ({ kind: 'message', id: message.id, message })),
    ),
  ];

  function renderItem({ item }: { item: SearchItem }) {
    if (item.kind === 'heading') return <ListHeading title={item.title} />;
    if (item.kind === 'chat') return <ChatRow chat={item.chat} />;
    const chat = chats.find(({ id }) => id === item.message.chatId);
    return <MessageResult message={item.message} chat={chat} />;
  }

  return (
    <Screen header={<StackHeader title="Search" />}>
      <SearchField
        placeholder="Search chats and messages"
        value={searchText}
        onChangeText={setSearchText}
        autoFocus
      />
      {search === '' ? (
        <EmptyState
          icon={Search}
          title="Search your team’s chats"
          description="Try a teammate, a channel or a word from a message."
        />
      ) : (
        <PagedList
          query={messagesQuery}
          items={items.length > 0 || messagesQuery.data ? items : undefined}
          getItemType={(item) => item.kind}
          renderItem={renderItem}
          emptyState={<EmptyState icon={Search} title={`No results for “${search}”`} />}
        />
      )}
    </Screen>
  );
}

function addHeading(title: string, items: SearchItem[]): SearchItem[] {
  return items.length > 0 ? [{ kind: 'heading', id: title, title }, ...items] : [];
}

function MessageResult({ message, chat }: { message: ChatMessageResponse; chat?: ChatResponse }) {
  const directory = useDirectory();
  const authorName = getTeammateName(directory, message.authorId);
  return (
    <ListRow
      leading={<Avatar name={authorName} />}
      title={chat?.name ? `${authorName} in ${getChatTitle(directory, chat)}` : authorName}
      timestamp={formatListTime(message.createdAt)}
      description={message.body}
      onPress={() => router.push(getThreadHref(message.chatId, message.parentId ?? message.id))}
    />
  );
}
