import { useInfiniteQuery } from '@tanstack/react-query';
import Hash from 'lucide-react-native/icons/hash';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { StackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/placeholders';
import { SearchField } from '@/components/ui/SearchField';
import { ContactRow } from '@/features/contacts/ContactRow';
import { createContactListQuery } from '@/features/contacts/queries';
import { formatPhoneNumber, parsePhoneNumber } from '@/lib/phoneNumbers';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { useStartConversation } from './useStartConversation';

export function NewConversationScreen() {
  const [search, setSearch] = useState('');
  const contactsQuery = useInfiniteQuery(createContactListQuery(useDebouncedValue(search.trim())));
  const { mutate: startConversation, isPending } = useStartConversation('replace');
  const typedPhone = parsePhoneNumber(search);
  const isNewNumber = typedPhone && !contactsQuery.data?.some(({ phone }) => phone === typedPhone);
  return (
    <Screen header={<StackHeader title="New conversation" />}>
      <SearchField
        placeholder="Name or phone number"
        value={search}
        onChangeText={setSearch}
        autoFocus
      />
      {isNewNumber && (
        <ListRow
          leading={<Avatar icon={Hash} />}
          title={`Text ${formatPhoneNumber(typedPhone)}`}
          disabled={isPending}
          onPress={() => startConversation({ phones: [typedPhone] })}
        />
      )}
      <PagedList
        query={contactsQuery}
        items={contactsQuery.data}
        renderItem={({ item }) => (
          <ContactRow
            contact={item}
            disabled={isPending}
            onPress={() => startConversation({ phones: [item.phone] })}
          />
        )}
        emptyState={
          isNewNumber ? null : (
            <EmptyState
              icon={UserSearch}
              title={search ? 'No matching contacts' : 'No contacts yet'}
              description="Type a full phone number to text someone new."
            />
          )
        }
      />
    </Screen>
  );
}
