import { useQuery } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { retrySummary, type CallResponse, type SummaryResponse } from '@/api/generated';
import { ProgressNotice, QueryNotice, RetryNotice } from '@/components/common/QueryNotice';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { getCallTitle } from '@/features/calls/labels';

import { SUMMARY_STATUS_LABELS } from './labels';
import { createSummaryQuery, useSummaryMutation } from './queries';
import { SummaryReview } from './SummaryReview';

const FAILURE_MESSAGES = {
  failed: 'The summary couldn’t be written. The recording is safe.',
  not_connected: 'Your firm hasn’t connected a service for summaries. Ask your administrator.',
};

export function SummaryCard({ call }: { call: CallResponse }) {
  const canHaveSummary = call.recordingStatus === 'ready' && call.answeredAt !== null;
  const query = useQuery({ ...createSummaryQuery(call.id), enabled: canHaveSummary });
  const summary = query.data;
  if (!canHaveSummary || summary === null) return null;
  const status = summary && SUMMARY_STATUS_LABELS[summary.status];
  return (
    <Card>
      <Row justify="space-between">
        <Row>
          <Icon icon={Sparkles} size={18} color="accentAi" />
          <Text role="heading" font="semibold">
            AI summary
          </Text>
        </Row>
        {status && <Badge {...status} />}
      </Row>
      {summary ? <SummaryContent summary={summary} call={call} /> : <QueryNotice query={query} />}
    </Card>
  );
}

function SummaryContent({ summary, call }: { summary: SummaryResponse; call: CallResponse }) {
  const retrying = useSummaryMutation(summary, (path) => retrySummary({ path }));
  switch (summary.status) {
    case 'generating':
      return <ProgressNotice label="Writing a draft. You can leave this screen." />;
    case 'failed':
    case 'not_connected':
      return (
        <RetryNotice
          message={FAILURE_MESSAGES[summary.status]}
          isBusy={retrying.isPending}
          onRetry={retrying.mutate}
        />
      );
    case 'discarded':
      return (
        <Text variant="secondary" color="textSecondary">
          You discarded this summary. Its text was deleted and never shared.
        </Text>
      );
    default:
      return <SummaryReview summary={summary} clientName={getCallTitle(call)} />;
  }
}
