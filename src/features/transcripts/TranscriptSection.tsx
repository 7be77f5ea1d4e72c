import { useMutation, useQuery } from '@tanstack/react-query';

import { retryCallTranscript, type CallResponse, type TranscriptResponse } from '@/api/generated';
import type { AudioPlayback } from '@/components/common/media/useAudioPlayback';
import { ProgressNotice, QueryNotice, RetryNotice } from '@/components/common/QueryNotice';
import { Card, Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

import { createTranscriptQuery } from './queries';
import { TranscriptLines } from './TranscriptLines';

const FAILURE_MESSAGES = {
  failed: 'The call couldn’t be transcribed. You can still play the recording.',
  not_connected: 'Your firm hasn’t connected a service for transcripts. Ask your administrator.',
};

interface TranscriptSectionProps {
  call: CallResponse;
  playback: AudioPlayback;
}

export function TranscriptSection({ call, playback }: TranscriptSectionProps) {
  const hasRecording = call.recordingStatus === 'ready';
  const query = useQuery({ ...createTranscriptQuery(call.id), enabled: hasRecording });
  if (!hasRecording) return null;
  return (
    <Column gap="sm">
      <Text role="heading" variant="secondary" font="medium" color="textSecondary">
        Transcript
      </Text>
      <Card>
        {query.data ? (
          <TranscriptContent transcript={query.data} playback={playback} />
        ) : (
          <QueryNotice query={query} />
        )}
      </Card>
    </Column>
  );
}

interface TranscriptContentProps {
  transcript: TranscriptResponse;
  playback: AudioPlayback;
}

function TranscriptContent({ transcript, playback }: TranscriptContentProps) {
  const { callId, status, segments } = transcript;
  const retrying = useMutation({
    mutationFn: () => retryCallTranscript({ path: { call_id: callId } }),
  });
  if (status === 'generating') return <ProgressNotice label="Transcribing the call…" />;
  if (status !== 'ready') {
    return (
      <RetryNotice
        message={FAILURE_MESSAGES[status]}
        isBusy={retrying.isPending}
        onRetry={retrying.mutate}
      />
    );
  }
  if (segments.length === 0) {
    return (
      <Text variant="secondary" color="textSecondary">
        Nobody spoke while the call was recorded.
      </Text>
    );
  }
  return <TranscriptLines lines={segments} playback={playback} />;
}
