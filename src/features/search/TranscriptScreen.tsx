import { FlashList } from '@shopify/flash-list';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Highlight } from '@/components/common/Highlight';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { StatusLabel } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { RecordingCard, useRecordingPlayback } from '@/features/calls/detail/RecordingCard';
import { getCallTitle } from '@/features/calls/labels';
import { getCallHref } from '@/features/calls/navigation';
import { createCallQuery } from '@/features/calls/queries';
import { createTranscriptQuery } from '@/features/transcripts/queries';
import { findCurrentLineIndex, PlayableLine } from '@/features/transcripts/TranscriptLines';
import { formatDayAndTime } from '@/lib/dates';
import { spacing } from '@/theme/tokens';

/** A whole transcript below its recording, opened at the line that a search found. */
export function TranscriptScreen({ callId, lineIndex }: { callId: string; lineIndex: number }) {
  const insets = useSafeAreaInsets();
  const call = useQuery(createCallQuery(useQueryClient(), callId)).data;
  const transcriptQuery = useQuery(createTranscriptQuery(callId));
  const playback = useRecordingPlayback(callId);
  const currentIndex = findCurrentLineIndex(transcriptQuery.data?.segments ?? [], playback);
  const header = (
    <StackHeader
      title={call ? getCallTitle(call) : 'Transcript'}
      subtitle={call && <StatusLabel label={`Transcript · ${formatDayAndTime(call.startedAt)}`} />}
      actions={
        <IconButton
          icon={Info}
          label="Call details"
          onPress={() => router.push(getCallHref(callId))}
        />
      }
    />
  );
  return (
    <Screen header={header}>
      <View style={styles.recording}>
        {call && <RecordingCard call={call} playback={playback} />}
      </View>
      <QueryContent query={transcriptQuery}>
        {({ segments }) => (
          <FlashList
            data={segments}
            extraData={currentIndex}
            // The line before it is usually the question that it answers.
            initialScrollIndex={segments[lineIndex - 1] ? lineIndex - 1 : undefined}
            renderItem={({ item, index }) => (
              <View style={styles.line}>
                <Highlight isActive={index === lineIndex}>
                  <PlayableLine
                    line={item}
                    isCurrent={index === currentIndex}
                    playback={playback}
                  />
                </Highlight>
              </View>
            )}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  recording: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  line: { paddingHorizontal: spacing.lg },
});
