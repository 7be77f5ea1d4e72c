import Hash from 'lucide-react-native/icons/hash';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactNode } from 'react';

import type { ContactResponse } from '@/api/generated';
import { PagedList } from '@/components/common/PagedList';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/placeholders';
import { SearchField } from '@/components/ui/SearchField';
import { SelectionMark } from '@/components/ui/Section';
import { ContactRow } from '@/features/contacts/ContactRow';
import { useContactSearch } from '@/features/contacts/useContactSearch';
import { formatPhoneNumber, parsePhoneNumber } from '@/lib/phoneNumbers';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

/** A contact, or a typed number. */
export type Recipient = Pick<ContactResponse, 'name' | 'phone'> & Partial<ContactResponse>;

interface RecipientPickerProps {
  search: string;
  /** Turns the rows into checkboxes. */
  selectedPhones?: string[];
  /** Offers no row for a typed number that is not a contact. */
  requiresContact?: boolean;
  isDisabled?: boolean;
  /** Shown between the search field and the list. */
  children?: ReactNode;
  onChangeSearch(search: string): void;
  onPress(recipient: Recipient): void;
}

export function RecipientPicker({
  search,
  selectedPhones,
  requiresContact,
  isDisabled,
  children,
  onChangeSearch,
  onPress,
}: RecipientPickerProps) {
  const { query, contacts } = useContactSearch(useDebouncedValue(search.trim()));
  const typedPhone = !requiresContact && parsePhoneNumber(search);
  const isNewNumber = typedPhone && !contacts?.some(({ phone }) => phone === typedPhone);

  function getSelectionProps(phone: string) {
    if (!selectedPhones) return {};
    const isSelected = selectedPhones.includes(phone);
    const trailing = <SelectionMark isSelected={isSelected} />;
    return { role: 'checkbox' as const, 'aria-checked': isSelected, trailing };
  }

  return (
    <>
      <SearchField
        placeholder="Name or number"
        value={search}
        onChangeText={onChangeSearch}
        autoFocus
      />
      {children}
      {isNewNumber && (
        <ListRow
          leading={<Avatar icon={Hash} />}
          title={`${selectedPhones ? 'Add' : 'Text'} ${formatPhoneNumber(typedPhone)}`}
          disabled={isDisabled}
          onPress={() => onPress({ name: null, phone: typedPhone })}
          {...getSelectionProps(typedPhone)}
        />
      )}
      <PagedList
        query={query}
        items={contacts}
        extraData={selectedPhones}
        renderItem={({ item }) => (
          <ContactRow
            contact={item}
            disabled={isDisabled}
            onPress={() => onPress(item)}
            {...getSelectionProps(item.phone)}
          />
        )}
        emptyState={
          isNewNumber ? null : (
            <EmptyState
              icon={UserSearch}
              title={search ? 'No matching contacts' : 'No contacts yet'}
              description={
                requiresContact
                  ? 'Add or import them in Contacts first.'
                  : 'Type a full phone number to text someone new.'
              }
            />
          )
        }
      />
    </>
  );
}
