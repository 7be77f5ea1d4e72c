import { useQuery, useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';
import { CallMessage } from '@/features/receptionist/messageLists';
import { SummaryCard } from '@/features/summaries/SummaryCard';
import { TranscriptSection } from '@/features/transcripts/TranscriptSection';
import { useIsOffline } from '@/sync/connection';
import { spacing } from '@/theme/tokens';

import { createCallQuery } from '../queries';
import { CallDetailHeader } from './CallDetailHeader';
import { CallFacts } from './CallFacts';
import { RecordingCard, useRecordingPlayback } from './RecordingCard';

export function CallDetailScreen({ callId }: { callId: string }) {
  const callQuery = useQuery(createCallQuery(useQueryClient(), callId));
  const playback = useRecordingPlayback(callId);
  const isOffline = useIsOffline();
  const call = callQuery.data;
  if (!call) {
    return (
      <ScrollScreen header={<StackHeader title="Call" />}>
        <QueryPlaceholder query={callQuery} />
      </ScrollScreen>
    );
  }
  const recording = <RecordingCard call={call} playback={playback} />;
  // A playable recording does not scroll, so that Pause is in reach from any transcript line.
  const isPinned = call.recordingStatus === 'ready' && !isOffline;
  const header = (
    <>
      <CallDetailHeader call={call} />
      {isPinned && <View style={styles.recording}>{recording}</View>}
    </>
  );
  return (
    <ScrollScreen header={header}>
      {!isPinned && recording}
      <CallMessage call={call} />
      <SummaryCard call={call} />
      <TranscriptSection call={call} playback={playback} />
      <CallFacts call={call} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  recording: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
