import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { Screen } from '@/components/common/Screen';
import { FilterChips } from '@/components/ui/Chips';
import { StackHeader } from '@/components/ui/headers';
import { EmptyState } from '@/components/ui/placeholders';
import { SearchField } from '@/components/ui/SearchField';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { SearchResults } from './SearchResults';
import { GROUP_TITLES, type ResultKind } from './useResultGroups';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'contacts', label: GROUP_TITLES.contacts },
  { value: 'texts', label: GROUP_TITLES.texts },
  { value: 'team', label: GROUP_TITLES.team },
  { value: 'transcripts', label: GROUP_TITLES.transcripts },
] as const;

export function SearchScreen({ initialText = '' }: { initialText?: string }) {
  const [searchText, setSearchText] = useState(initialText);
  const [filter, setFilter] = useState<ResultKind | 'all'>('all');
  const search = useDebouncedValue(searchText.trim());
  return (
    <Screen header={<StackHeader title="Search" />}>
      <SearchField
        placeholder="Search everything"
        value={searchText}
        onChangeText={setSearchText}
        autoFocus={initialText === ''}
      />
      <FilterChips options={FILTERS} value={filter} onChange={setFilter} />
      {search === '' ? (
        <EmptyState
          icon={Search}
          title="Find anything"
          description="Search contacts, texts, team chats and call transcripts by name, number or wording."
        />
      ) : (
        <SearchResults search={search} filter={filter} onShowAll={setFilter} />
      )}
    </Screen>
  );
}
