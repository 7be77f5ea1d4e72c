import { useQuery, useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';
import { CallMessage } from '@/features/receptionist/messageLists';
import { SummaryCard } from '@/features/summaries/SummaryCard';
import { TranscriptSection } from '@/features/transcripts/TranscriptSection';
import { spacing } from '@/theme/tokens';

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
  // The player does not scroll, so that Pause is in reach from any line of the transcript.
  const header = (
    <>
      <CallDetailHeader call={call} />
      {call.recordingStatus && (
        <View style={styles.recording}>
          <RecordingCard call={call} playback={playback} />
        </View>
      )}
    </>
  );
  return (
    <ScrollScreen header={header}>
      <CallMessage call={call} />
      <SummaryCard call={call} />
      <TranscriptSection call={call} playback={playback} />
      <CallFacts call={call} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  recording: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
