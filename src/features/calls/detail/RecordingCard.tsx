import { useQuery, useQueryClient } from '@tanstack/react-query';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MicOff from 'lucide-react-native/icons/mic-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import type { CallResponse } from '@/api/generated';
import { AudioPlayer } from '@/components/common/media/AudioPlayer';
import { useAudioPlayback, type AudioPlayback } from '@/components/common/media/useAudioPlayback';
import { StatusLabel, type StatusProps } from '@/components/ui/Badge';
import { InlineButton } from '@/components/ui/Button';
import { Card, Row } from '@/components/ui/Layout';
import { fetchQueryData } from '@/sync/fetchQueryData';
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens';

import { createRecordingQuery } from '../queries';

/** The position and controls of a call's recording, for the player and for a transcript. */
export function useRecordingPlayback(callId: string): AudioPlayback {
  const queryClient = useQueryClient();
  return useAudioPlayback(
    async () => (await fetchQueryData(queryClient, createRecordingQuery(callId))).url,
  );
}

export function RecordingCard({ call, playback }: { call: CallResponse; playback: AudioPlayback }) {
  const { id, recordingStatus, endedAt } = call;
  const query = useQuery({ ...createRecordingQuery(id), enabled: recordingStatus === 'ready' });
  if (!recordingStatus) return null;
  if (recordingStatus === 'empty') return <Notice icon={MicOff} label="No audio was recorded" />;
  if (recordingStatus === 'processing') {
    const label = endedAt
      ? 'Preparing the recording…'
      : 'The recording will be here after the call';
    return <Notice icon={Hourglass} label={label} />;
  }
  if (query.data) {
    const { durationMs, waveform } = query.data;
    return (
      <Card style={styles.card}>
        <AudioPlayer playback={playback} durationMs={durationMs} waveform={waveform} />
      </Card>
    );
  }
  if (query.isPaused) return <Notice icon={WifiOff} label="The recording needs a connection" />;
  if (query.isFetching) return <Notice icon={Hourglass} label="Loading the recording…" />;
  return (
    <Notice
      icon={TriangleAlert}
      label="Couldn’t load the recording"
      onRetry={() => query.refetch()}
    />
  );
}

function Notice({ onRetry, ...status }: StatusProps & { onRetry?(): void }) {
  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.notice}>
        <StatusLabel {...status} />
        {onRetry && <InlineButton label="Retry" onPress={onRetry} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.xs },
  notice: { minHeight: MIN_TARGET_SIZE, alignContent: 'center', paddingHorizontal: spacing.sm },
});
