import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {
  deleteArchiverConnection,
  retryArchiveRecords,
  type ArchiveHealthResponse,
} from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/dialogs';
import { StackHeader } from '@/components/ui/headers';
import { EmptyState } from '@/components/ui/placeholders';
import { Section, SectionRow } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toasts';
import { formatDayAndTime } from '@/lib/dates';

import { getArchiverStatus } from './archiverStatus';
import { archiveHealthQuery, archiverConnectionQuery } from './queries';

const openConnectionForm = () => router.push('/admin/archive/connection');

export function ArchiveScreen() {
  const healthQuery = useQuery({ ...archiveHealthQuery, refetchInterval: 3000 });
  return (
    <ScrollScreen header={<StackHeader title="Archiver" />}>
      <QueryContent query={healthQuery}>
        {(health) => (
          <>
            {health.isConnected ? <ConnectionStatus health={health} /> : <ConnectPrompt />}
            <WaitingRecords health={health} />
            {health.isConnected && <DisconnectButton />}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function ConnectPrompt() {
  return (
    <Section>
      <EmptyState
        icon={Archive}
        title="No archiver connected"
        description="Messages, recordings and summaries are kept here, and delivered once you connect one."
        action={{ label: 'Connect archiver', onPress: openConnectionForm }}
      />
    </Section>
  );
}

function ConnectionStatus({ health }: { health: ArchiveHealthResponse }) {
  const connection = useQuery(archiverConnectionQuery).data?.connection;
  return (
    <>
      {health.lastError !== null && (
        <Banner
          icon={TriangleAlert}
          color="accentDanger"
          title="The last delivery failed"
          description={health.lastError}
        />
      )}
      <Section>
        <SectionRow label="Status" value={<Badge {...getArchiverStatus(health)} />} />
        <SectionRow
          label="Last success"
          value={health.lastSuccessAt ? formatDayAndTime(health.lastSuccessAt) : 'None yet'}
        />
        <SectionRow label="Connection" value={connection?.host} onPress={openConnectionForm} />
      </Section>
    </>
  );
}

function WaitingRecords({ health }: { health: ArchiveHealthResponse }) {
  const queryClient = useQueryClient();
  const retry = useMutation({
    mutationFn: () => retryArchiveRecords(),
    onSuccess(nextHealth) {
      queryClient.setQueryData(archiveHealthQuery.queryKey, nextHealth);
      showToast('Retrying now');
    },
  });
  const hasFailures = health.failedCount > 0 || (health.pendingCount > 0 && health.lastError);
  return (
    <>
      <Section
        title="Records"
        footer="A record is retried for 24 hours, then marked failed until you retry it. Nothing is ever dropped."
      >
        <SectionRow label="Pending" value={health.pendingCount.toLocaleString('en-US')} />
        <SectionRow label="Failed" value={health.failedCount.toLocaleString('en-US')} />
        <SectionRow
          label="Waiting over an hour"
          value={health.overdueCount.toLocaleString('en-US')}
        />
      </Section>
      {health.isConnected && hasFailures ? (
        <Button
          label="Retry"
          icon={RotateCw}
          isBusy={retry.isPending}
          onPress={() => retry.mutate()}
        />
      ) : null}
    </>
  );
}

function DisconnectButton() {
  const queryClient = useQueryClient();
  const disconnection = useMutation({
    mutationFn: () => deleteArchiverConnection(),
    onSuccess() {
      queryClient.setQueryData(archiverConnectionQuery.queryKey, { connection: null });
      return queryClient.invalidateQueries({ queryKey: archiveHealthQuery.queryKey });
    },
  });

  async function confirmDisconnection() {
    const isConfirmed = await confirmAction({
      title: 'Disconnect the archiver?',
      message: 'Nothing is archived until you connect one again. New records wait here until then.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) disconnection.mutate();
  }

  return (
    <Button
      label="Disconnect archiver"
      variant="secondaryDanger"
      isBusy={disconnection.isPending}
      onPress={confirmDisconnection}
    />
  );
}
