import { useQuery, useQueryClient } from '@tanstack/react-query';
import Grip from 'lucide-react-native/icons/grip';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { Screen } from '@/components/common/Screen';
import { StatusLabel } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { SearchField } from '@/components/ui/SearchField';
import { currentUserQuery } from '@/features/account/queries';
import { formatPhoneNumber } from '@/lib/phoneNumbers';

import { createLatenciesQuery } from '../regions';
import { usePlaceCall } from '../usePlaceCall';
import { ContactMatches } from './ContactMatches';
import { NumberEntry } from './NumberEntry';

export function DialerScreen() {
  const [isSearching, setIsSearching] = useState(false);
  const businessNumber = useQuery(currentUserQuery).data?.businessNumber;
  // Measured while the user types, so that the call does not wait for it.
  useQuery(createLatenciesQuery(useQueryClient()));

  const subtitle = businessNumber && (
    <StatusLabel label={`From ${formatPhoneNumber(businessNumber)}`} />
  );
  const modeButton = (
    <IconButton
      icon={isSearching ? Grip : Search}
      label={isSearching ? 'Show keypad' : 'Search by name'}
      onPress={() => setIsSearching(!isSearching)}
    />
  );
  return (
    <Screen header={<StackHeader title="New call" subtitle={subtitle} actions={modeButton} />}>
      {isSearching ? <ContactSearch /> : <NumberEntry />}
    </Screen>
  );
}

function ContactSearch() {
  const [search, setSearch] = useState('');
  const { placeCall } = usePlaceCall();
  return (
    <>
      <SearchField
        placeholder="Search contacts"
        autoFocus
        value={search}
        onChangeText={setSearch}
      />
      <ContactMatches search={search.trim()} onCall={placeCall} />
    </>
  );
}
