import { useInfiniteQuery } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuditCategory, AuditEntryResponse } from '@/api/generated';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { FilterChips } from '@/components/ui/Chips';
import { StackHeader } from '@/components/ui/headers';
import { Row } from '@/components/ui/Layout';
import { ListHeading } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/placeholders';
import { Text } from '@/components/ui/Text';
import { formatTime } from '@/lib/dates';
import { buildDayRows } from '@/lib/dayRows';
import { formatPhoneNumbersInText } from '@/lib/phoneNumbers';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { createAuditLogQuery } from './queries';
import { useMemberNames } from './useMemberNames';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'change', label: 'Changes' },
  { value: 'read', label: 'Reads' },
  { value: 'export', label: 'Exports' },
] as const;
const CATEGORY_ICONS = { change: Pencil, read: Eye, export: FileArchive };

export function AuditLogScreen() {
  const [filter, setFilter] = useState<AuditCategory | 'all'>('all');
  const logQuery = useInfiniteQuery(createAuditLogQuery(filter === 'all' ? undefined : filter));
  return (
    <Screen header={<StackHeader title="Audit log" />}>
      <FilterChips options={FILTERS} value={filter} onChange={setFilter} />
      <PagedList
        query={logQuery}
        items={logQuery.data && buildDayRows(logQuery.data, (entry) => entry.createdAt)}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) =>
          row.type === 'day' ? <ListHeading title={row.title} /> : <AuditRow entry={row.item} />
        }
        emptyState={
          <EmptyState
            icon={ScrollText}
            title="Nothing logged yet"
            description="Admin changes, reads of other members’ records and exports appear here."
          />
        }
      />
    </Screen>
  );
}

function AuditRow({ entry }: { entry: AuditEntryResponse }) {
  const colors = useColors();
  const getMemberName = useMemberNames();
  return (
    <View accessible tabIndex={0} style={styles.row}>
      <Avatar icon={CATEGORY_ICONS[entry.category]} size={36} />
      <View style={[styles.content, { borderBottomColor: colors.separator }]}>
        <Row justify="space-between">
          <Text font="medium" style={styles.name}>
            {getMemberName(entry.actorId)}
          </Text>
          <Text variant="caption" font="mono" color="textSecondary">
            {formatTime(entry.createdAt)}
          </Text>
        </Row>
        <Text variant="secondary" color="textSecondary">
          {formatPhoneNumbersInText(entry.description)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg, paddingTop: spacing.md },
  name: { flexShrink: 1 },
  content: {
    flex: 1,
    gap: 2,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
  },
});
