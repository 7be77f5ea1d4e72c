import Search from 'lucide-react-native/icons/search';
import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PagedList } from '@/components/common/PagedList';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { Chip } from '@/components/ui/Chips';
import { ListHeading } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/placeholders';
import { spacing } from '@/theme/tokens';

import {
  GROUP_TITLES,
  useResultGroups,
  type ResultGroup,
  type ResultKind,
} from './useResultGroups';

const OVERVIEW_ROW_COUNT = 3;

interface SearchResultsProps {
  search: string;
  filter: ResultKind | 'all';
  onShowAll(kind: ResultKind): void;
}

export function SearchResults({ search, filter, onShowAll }: SearchResultsProps) {
  const insets = useSafeAreaInsets();
  const groups = useResultGroups(search);
  const emptyState = (
    <EmptyState
      icon={Search}
      title={`No results for “${search}”`}
      description="Check the spelling, or try fewer words."
    />
  );

  const selectedGroup = groups.find(({ kind }) => kind === filter);
  if (selectedGroup) {
    const { kind, query, rows } = selectedGroup;
    return (
      <PagedList
        key={kind}
        query={query}
        items={rows.length > 0 || query.data ? rows : undefined}
        renderItem={({ item }) => item.element}
        emptyState={emptyState}
      />
    );
  }

  const matchingGroups = groups.filter(({ rows }) => rows.length > 0);
  const unloadedQueries = groups.map(({ query }) => query).filter(({ data }) => !data);
  const refetchUnloaded = () => unloadedQueries.forEach((query) => void query.refetch());
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      {matchingGroups.map((group) => (
        <GroupOverview key={group.kind} group={group} onShowAll={() => onShowAll(group.kind)} />
      ))}
      {unloadedQueries[0] ? (
        <QueryPlaceholder query={{ ...unloadedQueries[0], refetch: refetchUnloaded }} />
      ) : (
        matchingGroups.length === 0 && emptyState
      )}
    </ScrollView>
  );
}

function GroupOverview({ group, onShowAll }: { group: ResultGroup; onShowAll(): void }) {
  const title = GROUP_TITLES[group.kind];
  return (
    <>
      <ListHeading title={title} />
      {group.rows.slice(0, OVERVIEW_ROW_COUNT).map(({ id, element }) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
      {group.rows.length > OVERVIEW_ROW_COUNT && (
        <View style={styles.showAll}>
          <Chip label={`Show all ${title.toLowerCase()}`} onPress={onShowAll} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  showAll: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
