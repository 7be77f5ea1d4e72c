import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Contact from 'lucide-react-native/icons/contact';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import type { InboxFilter } from '@/api/generated';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { Button, IconButton } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/Chips';
import { TabHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/placeholders';
import { SearchField } from '@/components/ui/SearchField';
import { createInboxQuery } from '@/features/conversations/queries';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { InboxAlerts } from './InboxAlerts';
import { InboxRow } from './InboxRow';
import { SelectionBar } from './SelectionBar';
import { useInboxSelection } from './useInboxSelection';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
  { value: 'scheduled', label: 'Scheduled' },
  { value: 'opted_out', label: 'Opted out' },
] as const;

const EMPTY_FILTER_TITLES = {
  unread: 'You’re all caught up',
  scheduled: 'Nothing is scheduled',
  opted_out: 'No one has opted out',
};

const openNewConversation = () => router.push('/conversations/new');

export function InboxScreen() {
  const [filter, setFilter] = useState<InboxFilter>('all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const inboxQuery = useInfiniteQuery(createInboxQuery(filter, search));
  const { selection, toggleConversation, clearSelection } = useInboxSelection();
  const isSelecting = selection.length > 0;
  const actions = isSelecting ? (
    <Button label="Done" variant="secondary" onPress={clearSelection} />
  ) : (
    <>
      <IconButton
        icon={Contact}
        label="Contacts"
        variant="secondary"
        onPress={() => router.push('/contacts')}
      />
      <IconButton
        icon={Plus}
        label="New conversation"
        variant="primary"
        onPress={openNewConversation}
      />
    </>
  );
  return (
    <Screen
      header={
        <TabHeader
          title={isSelecting ? `${selection.length} selected` : 'Inbox'}
          actions={actions}
        />
      }
    >
      <SearchField
        placeholder="Search clients and messages"
        value={searchText}
        onChangeText={setSearchText}
      />
      <FilterChips options={FILTERS} value={filter} onChange={setFilter} />
      <PagedList
        query={inboxQuery}
        items={inboxQuery.data}
        extraData={selection}
        ListHeaderComponent={
          search && !isSelecting ? <SearchEverythingRow search={search} /> : <InboxAlerts />
        }
        renderItem={({ item }) => (
          <InboxRow
            conversation={item}
            isSelected={isSelecting ? selection.some(({ id }) => id === item.id) : undefined}
            onToggleSelected={toggleConversation}
          />
        )}
        emptyState={<EmptyInbox filter={filter} search={search} />}
      />
      {isSelecting && <SelectionBar conversations={selection} onFinish={clearSelection} />}
    </Screen>
  );
}

function SearchEverythingRow({ search }: { search: string }) {
  return (
    <ListRow
      leading={<Avatar icon={Search} />}
      title={`Search everything for “${search}”`}
      description="Contacts, texts, team chats and transcripts"
      onPress={() => router.push({ pathname: '/search', params: { text: search } })}
    />
  );
}

function EmptyInbox({ filter, search }: { filter: InboxFilter; search: string }) {
  if (search) {
    return (
      <EmptyState
        icon={Search}
        title={`No conversations match “${search}”`}
        description="Try a name, a number or a word from a message."
      />
    );
  }
  if (filter !== 'all') return <EmptyState icon={Inbox} title={EMPTY_FILTER_TITLES[filter]} />;
  return (
    <EmptyState
      icon={Inbox}
      title="No conversations yet — start one with +"
      action={{ label: 'Text a client', onPress: openNewConversation }}
    />
  );
}
