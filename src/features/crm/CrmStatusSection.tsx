import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { CrmConnectionResponse } from '@/api/generated';
import { Badge } from '@/components/ui/Badge';
import { Section, SectionRow } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toasts';
import { formatDayAndTime } from '@/lib/dates';
import { formatCount } from '@/lib/text';

import { getCrmConnectionStatus } from './connectionStatus';

interface CrmStatusSectionProps {
  connection: CrmConnectionResponse;
  onSync(): void;
}

export function CrmStatusSection({ connection, onSync }: CrmStatusSectionProps) {
  const { lastSuccessAt, lastError, pendingNoteCount, failedNoteCount } = connection;

  async function copyWebhookUrl() {
    await setStringAsync(connection.webhookUrl);
    showToast('Webhook address copied');
  }

  return (
    <Section footer="Contacts sync both ways every minute. If a detail changes in both places, the CRM’s wins. Syncing never deletes a contact or undoes an opt-out.">
      <SectionRow
        label="Status"
        value={<Badge {...getCrmConnectionStatus(connection)} />}
        description={lastError ?? undefined}
      />
      <SectionRow
        label="Last synced"
        value={lastSuccessAt ? formatDayAndTime(lastSuccessAt) : 'Not yet'}
      />
      <SectionRow label="Synced" value={formatCount(connection.syncedContactCount, 'contact')} />
      {pendingNoteCount > 0 && (
        <SectionRow label="Waiting to send" value={formatCount(pendingNoteCount, 'note')} />
      )}
      {failedNoteCount > 0 && (
        <SectionRow
          label="Not delivered"
          value={formatCount(failedNoteCount, 'note')}
          description="The advisor can retry from the call."
        />
      )}
      <SectionRow
        icon={RefreshCw}
        label="Sync now"
        hasChevron={false}
        disabled={connection.isSyncing}
        onPress={onSync}
      />
      <SectionRow
        icon={Copy}
        label="Copy webhook address"
        hasChevron={false}
        onPress={copyWebhookUrl}
      />
    </Section>
  );
}
