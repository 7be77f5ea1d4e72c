import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Plus from 'lucide-react-native/icons/plus';

import type { ExportResponse } from '@/api/generated';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, StatusLabel } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/placeholders';
import { formatListTime } from '@/lib/dates';

import { exportsQuery, getProgressInterval } from '../queries';
import { useMemberNames } from '../useMemberNames';
import { EXPORT_STATUSES, formatClient, formatDateRange } from './labels';

const openNewExport = () => router.push('/admin/exports/new');

export function ExportsScreen() {
  const listQuery = useInfiniteQuery({
    ...exportsQuery,
    refetchInterval: ({ state }) => getProgressInterval(state.data?.pages[0]?.items ?? []),
  });
  const addButton = (
    <IconButton icon={Plus} label="New export" variant="primary" onPress={openNewExport} />
  );
  return (
    <Screen header={<StackHeader title="Examination exports" actions={addButton} />}>
      <PagedList
        query={listQuery}
        items={listQuery.data}
        renderItem={({ item }) => <ExportRow item={item} />}
        emptyState={
          <EmptyState
            icon={FileArchive}
            title="No exports yet"
            description="Answer an examiner with one file of messages, recordings, consent and reviews."
            action={{ label: 'Create an export', onPress: openNewExport }}
          />
        }
      />
    </Screen>
  );
}

function ExportRow({ item }: { item: ExportResponse }) {
  const getMemberName = useMemberNames();
  return (
    <ListRow
      title={formatClient(item)}
      leading={<Avatar icon={FileArchive} shape="square" />}
      timestamp={formatListTime(item.createdAt)}
      description={formatDateRange(item)}
      footer={
        <>
          <Badge {...EXPORT_STATUSES[item.status]} />
          <StatusLabel label={item.advisorId ? getMemberName(item.advisorId) : 'All advisors'} />
        </>
      }
      onPress={() => router.push(`/admin/exports/${item.id}`)}
    />
  );
}
