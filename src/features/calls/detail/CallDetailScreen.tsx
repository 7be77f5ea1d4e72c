import { useQuery, useQueryClient } from '@tanstack/react-query';

import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';
import { CallMessage } from '@/features/receptionist/messageLists';
import { SummaryCard } from '@/features/summaries/SummaryCard';
import { TranscriptSection } from '@/features/transcripts/TranscriptSection';

import { createCallQuery } from '../queries';
import { CallDetailHeader } from './CallDetailHeader';
import { CallFacts } from './CallFacts';
import { RecordingCard, useRecordingPlayback } from './RecordingCard';

export function CallDetailScreen({ callId }: { callId: string }) {
  const callQuery = useQuery(createCallQuery(useQueryClient(), callId));
  const playback = useRecordingPlayback(callId);
  const call = callQuery.data;
  if (!call) {
    return (
      <ScrollScreen header={<StackHeader title="Call" />}>
        <QueryPlaceholder query={callQuery} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={<CallDetailHeader call={call} />}>
      <RecordingCard call={call} playback={playback} />
      <CallMessage call={call} />
      <SummaryCard call={call} />
      <TranscriptSection call={call} playback={playback} />
      <CallFacts call={call} />
    </ScrollScreen>
  );
}
