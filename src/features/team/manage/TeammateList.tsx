import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryPlaceholder } from '@/components/common/QueryContent';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/placeholders';
import { SearchField } from '@/components/ui/SearchField';
import { SelectionMark } from '@/components/ui/Section';
import { teammatesQuery } from '@/features/account/queries';
import { matchesSearch } from '@/lib/text';

import { listActiveColleagues, useDirectory } from '../directory';
import { TeammateStatus } from '../TeammateStatus';

interface TeammateListProps {
  /** Makes the rows checkboxes. */
  selectedIds?: readonly string[];
  excludedIds?: readonly string[];
  /** Scrolls with the list, above its search field. */
  header?: ReactElement;
  /** For a list that reaches the bottom of the screen. */
  bottomInset?: number;
  onPress(teammateId: string): void;
}

/** The user's active teammates, with search. */
export function TeammateList({
  selectedIds,
  excludedIds,
  header,
  bottomInset,
  onPress,
}: TeammateListProps) {
  const query = useQuery(teammatesQuery);
  const [search, setSearch] = useState('');
  const teammates = listActiveColleagues(useDirectory()).filter(
    ({ id, name }) => !excludedIds?.includes(id) && matchesSearch(name, search),
  );
  const emptyTitle = search ? 'No matching teammates' : 'No other teammates';
  return (
    <View style={styles.list}>
      <FlashList
        data={teammates}
        keyExtractor={({ id }) => id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        ListHeaderComponent={
          <>
            {header}
            <SearchField placeholder="Search teammates" value={search} onChangeText={setSearch} />
          </>
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState icon={UserSearch} title={emptyTitle} />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        renderItem={({ item }) => {
          const isSelected = selectedIds?.includes(item.id);
          return (
            <ListRow
              role={selectedIds ? 'checkbox' : 'button'}
              aria-checked={isSelected}
              leading={<Avatar name={item.name} />}
              title={item.name}
              footer={<TeammateStatus teammate={item} />}
              trailing={isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
              onPress={() => onPress(item.id)}
            />
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
