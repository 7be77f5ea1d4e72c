import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Grip from 'lucide-react-native/icons/grip';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';

import type { CallFilter } from '@/api/generated';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { IconButton } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/Chips';
import { TabHeader } from '@/components/ui/headers';
import { ListHeading } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/placeholders';
import { AllMessages, OpenMessages } from '@/features/receptionist/messageLists';
import { buildDayRows } from '@/lib/dayRows';

import { createCallListQuery } from '../queries';
import { CallRow } from './CallRow';
import { useSeenMarker } from './useSeenMarker';

const FILTERS = [
  { value: 'all', label: 'All', emptyTitle: 'No calls yet' },
  { value: 'missed', label: 'Missed', emptyTitle: 'No missed calls' },
  { value: 'receptionist', label: 'Messages', emptyTitle: 'No messages' },
  { value: 'to_review', label: 'To review', emptyTitle: 'No summaries to review' },
  { value: 'incoming', label: 'Incoming', emptyTitle: 'No incoming calls' },
  { value: 'outgoing', label: 'Outgoing', emptyTitle: 'No outgoing calls' },
  { value: 'recorded', label: 'Recorded', emptyTitle: 'No recorded calls' },
] as const;

const openDialer = () => router.push('/dialer');

export function CallsScreen() {
  const [filter, setFilter] = useState<CallFilter>('all');
  const actions = <IconButton icon={Grip} label="Dialer" variant="primary" onPress={openDialer} />;
  return (
    <Screen header={<TabHeader title="Calls" actions={actions} />}>
      <FilterChips options={FILTERS} value={filter} onChange={setFilter} />
      {filter === 'receptionist' ? (
        <AllMessages />
      ) : (
        <CallHistory filter={filter} onShowMessages={() => setFilter('receptionist')} />
      )}
    </Screen>
  );
}

function CallHistory({ filter, onShowMessages }: { filter: CallFilter; onShowMessages(): void }) {
  const callsQuery = useInfiniteQuery(createCallListQuery({ filter }));
  useSeenMarker(filter === 'all' || filter === 'missed' ? callsQuery.data : undefined);
  return (
    <PagedList
      query={callsQuery}
      items={callsQuery.data && buildDayRows(callsQuery.data, (call) => call.startedAt)}
      getItemType={(row) => row.type}
      ListHeaderComponent={filter === 'all' ? <OpenMessages onShowAll={onShowMessages} /> : null}
      renderItem={({ item: row }) =>
        row.type === 'day' ? <ListHeading title={row.title} /> : <CallRow call={row.item} />
      }
      emptyState={<EmptyHistory filter={filter} />}
    />
  );
}

function EmptyHistory({ filter }: { filter: CallFilter }) {
  const { emptyTitle } = FILTERS.find(({ value }) => value === filter) ?? FILTERS[0];
  const action = filter === 'all' ? { label: 'Make a call', onPress: openDialer } : undefined;
  return <EmptyState icon={Phone} title={emptyTitle} action={action} />;
}
