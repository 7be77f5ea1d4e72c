import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { DeviceError } from '@/api/errors';
import { createExport, createExportLink, type ExportResponse } from '@/api/generated';
import { formatFileSize } from '@/components/common/media/format';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StatusLabel } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { Card, Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section, SectionRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatDayAndTime } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { useServices } from '@/services/context';
import { refetchCachedQueries } from '@/sync/cacheUpdates';

import { complianceKeys, createExportQuery } from '../queries';
import { useMemberNames } from '../useMemberNames';
import { EXPORT_STATUSES, formatClient, formatDateRange } from './labels';

interface ExportProps {
  item: ExportResponse;
}

export function ExportScreen({ exportId }: { exportId: string }) {
  const exportQuery = useQuery(createExportQuery(exportId));
  const status = exportQuery.data?.status;
  const subtitle = status && <StatusLabel {...EXPORT_STATUSES[status]} />;
  return (
    <ScrollScreen header={<StackHeader title="Export" subtitle={subtitle} />}>
      <QueryContent query={exportQuery}>
        {(item) => (
          <>
            {item.status === 'building' && <ProgressCard item={item} />}
            {item.status === 'ready' && <DownloadCard item={item} />}
            {(item.status === 'failed' || item.status === 'expired') && <NoFileCard item={item} />}
            <ScopeSection item={item} />
            {item.manifestSha256 && <IntegritySection item={item} />}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function CardHeading({ title, description }: { title: string; description: string }) {
  return (
    <Column gap="xs">
      <Text variant="title">{title}</Text>
      <Text variant="secondary" color="textSecondary">
        {description}
      </Text>
    </Column>
  );
}

function ProgressCard({ item: { writtenCount, recordCount } }: ExportProps) {
  const progress = `${writtenCount.toLocaleString('en-US')} of ${formatCount(recordCount, 'record')}`;
  return (
    <Card>
      <CardHeading
        title={recordCount > 0 ? progress : 'Finding records'}
        description="You can leave this screen. The export keeps going."
      />
      <ProgressBar label="Export progress" fraction={recordCount && writtenCount / recordCount} />
    </Card>
  );
}

function DownloadCard({ item }: ExportProps) {
  const { fileStorage } = useServices();
  const sharing = useMutation({
    async mutationFn() {
      const { url, fileName } = await createExportLink({ path: { export_id: item.id } });
      await fileStorage.share(url, fileName).catch(() => {
        throw new DeviceError('Couldn’t download it. Check your connection and free space.');
      });
    },
  });
  const expiry = item.expiresAt ? ` Kept until ${format(item.expiresAt, 'MMM d')}.` : '';
  return (
    <Card>
      <CardHeading
        title={`${formatCount(item.recordCount, 'record')}, ${formatFileSize(item.sizeBytes)}`}
        description={`Each download is logged.${expiry}`}
      />
      <Button
        label="Save or share"
        icon={Share}
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </Card>
  );
}

function NoFileCard({ item }: ExportProps) {
  const queryClient = useQueryClient();
  const [id] = useState(randomUUID);
  const { clientPhone, advisorId, startDate, endDate, includesTeamChats } = item;
  const rebuilding = useMutation({
    mutationFn: () =>
      createExport({ body: { id, clientPhone, advisorId, startDate, endDate, includesTeamChats } }),
    onSuccess() {
      refetchCachedQueries(queryClient, complianceKeys.exports);
      router.replace(`/admin/exports/${id}`);
    },
  });
  return (
    <Card>
      <CardHeading
        title={item.status === 'failed' ? 'This export couldn’t be built' : 'This file has expired'}
        description="Your records are all still there."
      />
      <Button
        label="Build it again"
        isBusy={rebuilding.isPending}
        onPress={() => rebuilding.mutate()}
      />
    </Card>
  );
}

function ScopeSection({ item }: ExportProps) {
  const getMemberName = useMemberNames();
  return (
    <Section
      title="Covers"
      footer={`Requested by ${getMemberName(item.requestedById)} · ${formatDayAndTime(item.createdAt)}`}
    >
      <SectionRow label="Client" value={formatClient(item)} />
      <SectionRow
        label="Advisor"
        value={item.advisorId ? getMemberName(item.advisorId) : 'All advisors'}
      />
      <SectionRow label="Dates" value={formatDateRange(item)} />
      <SectionRow label="Team chats" value={item.includesTeamChats ? 'Included' : 'Not included'} />
    </Section>
  );
}

function IntegritySection({ item }: ExportProps) {
  return (
    <Section
      title="Completeness"
      footer="The README in the export tells the examiner how to verify every file."
    >
      <SectionRow label="Records captured" value={item.recordCount.toLocaleString('en-US')} />
      <SectionRow
        label="Acknowledged by the archiver"
        value={item.acknowledgedCount.toLocaleString('en-US')}
      />
      <SectionRow
        label="Manifest fingerprint"
        description={item.manifestSha256?.match(/.{8}/g)?.join(' ')}
      />
    </Section>
  );
}
