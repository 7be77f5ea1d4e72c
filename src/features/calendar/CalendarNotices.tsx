import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import type { CalendarConnectionDetails } from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chips';
import { Column, Row } from '@/components/ui/Layout';
import { formatDayAndTime } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme/tokens';

import { containsInterval, parseInterval, type Interval } from './intervals';

interface CalendarNoticesProps {
  connection: CalendarConnectionDetails | null | undefined;
  shownInterval: Interval;
  teammateNotices: readonly string[];
}

/** Every reason why an empty part of the grid might not be free time. */
export function CalendarNotices({
  connection,
  shownInterval,
  teammateNotices,
}: CalendarNoticesProps) {
  const notices = [...teammateNotices];
  if (connection === null) notices.push('Your own calendar isn’t connected.');
  if (connection && !containsInterval(parseInterval(connection.knownPeriod), shownInterval))
    notices.push('Events show from three months back to a year ahead.');
  if (connection?.skippedEventCount)
    notices.push(`${formatCount(connection.skippedEventCount, 'event')} couldn’t be read.`);
  if (notices.length === 0 && !connection?.errorMessage) return null;
  return (
    <Column gap="xs" style={styles.notices}>
      {connection?.errorMessage && (
        <Banner
          icon={TriangleAlert}
          color="accentWarning"
          title="Sync failed"
          description={`Last updated: ${formatDayAndTime(connection.syncedAt)}`}
        >
          <Row>
            <Chip label="Check connection" onPress={() => router.push('/settings/calendar')} />
          </Row>
        </Banner>
      )}
      {notices.map((notice) => (
        <StatusLabel key={notice} icon={Info} label={notice} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
