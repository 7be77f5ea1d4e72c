import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { StatusLabel } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { EmptyState } from '@/components/ui/placeholders';
import { SearchField } from '@/components/ui/SearchField';
import { formatCount } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { ContactRow } from './ContactRow';
import { getContactHref } from './navigation';
import { contactCountQuery } from './queries';
import { useContactSearch } from './useContactSearch';

const openImport = () => router.push('/contacts/imports/new');
const openNewContact = () => router.push('/contacts/new');

export function ContactsScreen() {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const { query, contacts } = useContactSearch(search);
  const contactCount = useQuery(contactCountQuery).data?.contactCount ?? 0;
  const header = (
    <StackHeader
      title="Contacts"
      subtitle={contactCount > 0 && <StatusLabel label={formatCount(contactCount, 'contact')} />}
      actions={
        <>
          <IconButton
            icon={FileUp}
            label="Import contacts"
            variant="secondary"
            onPress={openImport}
          />
          <IconButton icon={Plus} label="New contact" variant="primary" onPress={openNewContact} />
        </>
      }
    />
  );
  return (
    <Screen header={header}>
      <SearchField placeholder="Name or number" value={searchText} onChangeText={setSearchText} />
      <PagedList
        query={query}
        items={contacts}
        renderItem={({ item }) => (
          <ContactRow contact={item} onPress={() => router.push(getContactHref(item.id))} />
        )}
        emptyState={<EmptyContacts search={search} />}
      />
    </Screen>
  );
}

function EmptyContacts({ search }: { search: string }) {
  if (search) {
    return (
      <EmptyState
        icon={UserSearch}
        title={`No results for “${search}”`}
        description="Check the spelling, or try part of the number."
        action={{
          label: 'Add a contact',
          onPress: () => router.push({ pathname: '/contacts/new', params: { search } }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={Users}
      title="No contacts yet"
      description="Add clients one at a time with +, or bring them all in from your CRM or a spreadsheet."
      action={{ label: 'Import a file', onPress: openImport }}
    />
  );
}
