import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { disconnectCrm, startCrmSync, type CrmSettingsResponse } from '@/api/generated';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/dialogs';
import { StackHeader } from '@/components/ui/headers';
import { Section, SectionRow } from '@/components/ui/Section';

import { getCrmConnectionStatus } from './connectionStatus';
import { CrmConnectionForm } from './CrmConnectionForm';
import { CrmStatusSection } from './CrmStatusSection';
import { crmSettingsQuery } from './queries';

export function CrmSettingsScreen() {
  const queryClient = useQueryClient();
  const query = useQuery(crmSettingsQuery);

  async function cacheSettings(settings: CrmSettingsResponse) {
    await queryClient.cancelQueries(crmSettingsQuery);
    queryClient.setQueryData(crmSettingsQuery.queryKey, settings);
  }

  const syncing = useMutation({ mutationFn: () => startCrmSync(), onSuccess: cacheSettings });
  const disconnecting = useMutation({
    mutationFn: () => disconnectCrm(),
    onSuccess: cacheSettings,
  });

  async function confirmDisconnecting() {
    const isConfirmed = await confirmAction({
      title: 'Disconnect the CRM?',
      message:
        'Contacts stop syncing, and advisors can’t file summaries there. Nothing is deleted on either side.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) disconnecting.mutate();
  }

  const header = <StackHeader title="CRM" />;
  if (!query.data) {
    return (
      <ScrollScreen header={header}>
        <QueryPlaceholder query={query} />
      </ScrollScreen>
    );
  }
  const { connection } = query.data;
  const statusSection = connection ? (
    <CrmStatusSection connection={connection} onSync={() => syncing.mutate()} />
  ) : (
    <Section footer="Connect your CRM to keep contacts in step both ways and to file approved call summaries as notes.">
      <SectionRow label="Status" value={<Badge {...getCrmConnectionStatus(null)} />} />
    </Section>
  );
  return (
    <CrmConnectionForm
      key={connection?.url}
      header={header}
      statusSection={statusSection}
      savedUrl={connection?.url}
      onSaved={cacheSettings}
    >
      {connection && (
        <Button
          label="Disconnect CRM"
          variant="secondaryDanger"
          isBusy={disconnecting.isPending}
          onPress={confirmDisconnecting}
        />
      )}
    </CrmConnectionForm>
  );
}
