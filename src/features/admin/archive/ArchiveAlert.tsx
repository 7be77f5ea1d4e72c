import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { StyleProp, ViewStyle } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { currentUserQuery } from '@/features/account/queries';
import { formatCount } from '@/lib/text';

import { archiveHealthQuery } from './queries';

/** Returns the number of records that have waited over an hour, or 0 unless the user is an admin. */
function useOverdueCount(): number {
  const isAdmin = useQuery(currentUserQuery).data?.role === 'admin';
  const health = useQuery({ ...archiveHealthQuery, enabled: isAdmin }).data;
  return isAdmin && health ? health.overdueCount : 0;
}

export function ArchiveAlert({ style }: { style?: StyleProp<ViewStyle> }) {
  const overdueCount = useOverdueCount();
  if (overdueCount === 0) return null;
  return (
    <Banner
      icon={TriangleAlert}
      color="accentWarning"
      title={`${formatCount(overdueCount, 'record')} not archived`}
      description="Waiting for over an hour. Nothing has been lost."
      style={style}
    >
      <Row>
        <Chip label="Check the archiver" onPress={() => router.push('/admin/archive')} />
      </Row>
    </Banner>
  );
}

export function ArchiveAlertBadge() {
  const overdueCount = useOverdueCount();
  if (overdueCount === 0) return null;
  const label = `${overdueCount.toLocaleString('en-US')} not archived`;
  return <Badge icon={TriangleAlert} color="accentWarning" label={label} />;
}
