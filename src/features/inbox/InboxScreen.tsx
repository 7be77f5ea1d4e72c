import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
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
import { currentUserQuery } from '@/features/account/queries';
import { formatPhoneNumber } from '@/lib/phoneNumbers';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { InboxAlerts } from './InboxAlerts';
import { InboxRow } from './InboxRow';
import { SelectionBar } from './SelectionBar';
import { useInboxConversations } from './useInboxConversations';
import { useInboxSelection } from './useInboxSelection';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
  { value: 'scheduled', label: 'Scheduled' },
  { value: 'opted_out', label: 'Opted out' },
] as const;

const EMPTY_FILTER_STATES = {
  unread: { icon: CheckCheck, title: 'You’re all caught up' },
  scheduled: {
    icon: Clock,
    title: 'Nothing is scheduled',
    description: 'To send a message later, write it and tap the clock beside Send.',
  },
  opted_out: {
    icon: Ban,
    title: 'No one has opted out',
    description: 'Clients who text STOP appear here.',
  },
};

const openNewConversation = () => router.push('/conversations/new');

export function InboxScreen() {
  const [filter, setFilter] = useState<InboxFilter>('all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const { query, conversations } = useInboxConversations(filter, search);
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
      <SearchField placeholder="Search Inbox" value={searchText} onChangeText={setSearchText} />
      <FilterChips options={FILTERS} value={filter} onChange={setFilter} />
      <PagedList
        // Each filter's list starts at its top.
        key={filter}
        query={query}
        items={conversations}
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
      description="Contacts, chats and transcripts"
      onPress={() => router.push({ pathname: '/search', params: { text: search } })}
    />
  );
}

function EmptyInbox({ filter, search }: { filter: InboxFilter; search: string }) {
  const businessNumber = useQuery(currentUserQuery).data?.businessNumber;
  if (search) {
    return (
      <EmptyState
        icon={Search}
        title={`No conversations match “${search}”`}
        description="Try a name, a number or a word from a message."
      />
    );
  }
  if (filter !== 'all') return <EmptyState {...EMPTY_FILTER_STATES[filter]} />;
  return (
    <EmptyState
      icon={Inbox}
      title="No conversations yet — start one with +"
      description={
        businessNumber
          ? `Clients can reach you at\n${formatPhoneNumber(businessNumber)}.`
          : undefined
      }
      action={{ label: 'Text a client', onPress: openNewConversation }}
    />
  );
}
