import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';

import {
  disconnectCalendar,
  refreshCalendar,
  type CalendarConnectionDetails,
} from '@/api/generated';
import { Badge } from '@/components/ui/Badge';
import { confirmAction } from '@/components/ui/dialogs';
import { Section, SectionRow } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toasts';
import { formatDayAndTime } from '@/lib/dates';

import { useCacheConnection } from './useCacheConnection';

export function ConnectionStatus({ connection }: { connection: CalendarConnectionDetails }) {
  const cacheConnection = useCacheConnection();
  const refreshing = useMutation({
    mutationFn: () => refreshCalendar(),
    onSuccess(response) {
      cacheConnection(response);
      const errorMessage = response.connection?.errorMessage;
      showToast(errorMessage ?? 'Calendar is up to date', errorMessage ? 'error' : 'success');
    },
  });
  const disconnecting = useMutation({
    mutationFn: () => disconnectCalendar(),
    onSuccess: cacheConnection,
  });

  async function confirmDisconnection() {
    const isConfirmed = await confirmAction({
      title: 'Disconnect calendar?',
      message: 'Your events leave Ledgerline, and teammates no longer see when you’re busy.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) disconnecting.mutate();
  }

  return (
    <Section footer="Updates every 15 minutes. Ledgerline never changes your calendar.">
      <SectionRow
        label={connection.host}
        description={connection.errorMessage ?? undefined}
        value={
          connection.errorMessage ? (
            <Badge icon={TriangleAlert} color="accentWarning" label="Sync failed" />
          ) : (
            <Badge icon={CircleCheck} color="accentSuccess" label="Connected" />
          )
        }
      />
      <SectionRow label="Last updated" value={formatDayAndTime(connection.syncedAt)} />
      <SectionRow
        icon={RefreshCw}
        label={refreshing.isPending ? 'Syncing…' : 'Sync now'}
        hasChevron={false}
        disabled={refreshing.isPending}
        onPress={() => refreshing.mutate()}
      />
      <SectionRow
        icon={Unlink}
        label="Disconnect calendar"
        color="accentDanger"
        hasChevron={false}
        disabled={disconnecting.isPending}
        onPress={confirmDisconnection}
      />
    </Section>
  );
}
