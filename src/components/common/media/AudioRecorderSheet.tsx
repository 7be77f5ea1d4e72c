import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import { subscribeToForeground } from '@/lib/appState';
import type { PickedFile } from '@/services/mediaPicker';
import { spacing } from '@/theme/tokens';

import { releaseAudioFocus, requestAudioFocus } from './audioFocus';
import { formatPlaybackTime, resampleWaveform } from './format';
import { useAutoLockPrevention } from './useAutoLockPrevention';
import { MAX_AUDIO_DURATION_MS } from './useDraftAttachments';
import { BAR_PITCH, Waveform } from './Waveform';

// Mono at this rate keeps two minutes of speech under a carrier's usual 1 MB limit.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const METERING_INTERVAL_MS = 100;
const MIN_DURATION_MS = 500;
const SILENCE_DECIBELS = -50;
const BAR_COUNT = 48;

interface AudioRecorderSheetProps {
  onRecorded(file: PickedFile): void;
  onHidden(): void;
}

/** Records from when it mounts. Only Discard drops the recording; any other ending keeps it. */
export function AudioRecorderSheet({ onRecorded, onHidden }: AudioRecorderSheetProps) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [isOpen, setIsOpen] = useState(true);
  const [durationMs, setDurationMs] = useState(0);
  const [levels, setLevels] = useState<number[]>([]);
  useAutoLockPrevention(isOpen);

  async function stopRecording(shouldKeep: boolean) {
    if (!isOpen) return;
    setIsOpen(false);
    const { canRecord, durationMillis } = recorder.getStatus();
    if (canRecord) await recorder.stop();
    // A recorder that the system interrupted can report no duration.
    const recordedMs = Math.max(durationMillis, durationMs);
    if (shouldKeep && recorder.uri && recordedMs >= MIN_DURATION_MS) {
      const waveform = resampleWaveform(levels, BAR_COUNT);
      onRecorded({
        uri: recorder.uri,
        fileName: 'Audio message.m4a',
        durationMs: recordedMs,
        waveform,
      });
    }
  }

  function handleFailure() {
    setIsOpen(false);
    showToast('Couldn’t record. Check that no other app is using the microphone.', 'error');
  }

  const finishRecording = () => void stopRecording(true).catch(handleFailure);
  const onInterruption = useEffectEvent(finishRecording);
  const onStartFailure = useEffectEvent(handleFailure);
  const onMeteringTick = useEffectEvent(() => {
    const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
    if (!isRecording) return;
    setDurationMs(durationMillis);
    setLevels([...levels, Math.max(0, 1 - metering / SILENCE_DECIBELS)]);
    if (durationMillis >= MAX_AUDIO_DURATION_MS) finishRecording();
  });

  useEffect(() => {
    if (!isOpen) return;
    let isActive = true;
    const handleInterruption = () => onInterruption();
    requestAudioFocus(handleInterruption);
    setAudioModeAsync({ playsInSilentMode: true, allowsRecording: true })
      .then(() => recorder.prepareToRecordAsync())
      .then(() => isActive && recorder.record())
      .catch(() => isActive && onStartFailure());
    const timer = setInterval(() => onMeteringTick(), METERING_INTERVAL_MS);
    const unsubscribe = subscribeToForeground(
      (isInForeground) => isInForeground || handleInterruption(),
    );
    return () => {
      isActive = false;
      clearInterval(timer);
      unsubscribe();
      releaseAudioFocus(handleInterruption);
    };
  }, [isOpen, recorder]);

  const recentLevels = [...Array<number>(BAR_COUNT).fill(0), ...levels].slice(-BAR_COUNT);
  return (
    <Sheet isOpen={isOpen} title="Audio message" onClose={finishRecording} onHidden={onHidden}>
      <Column style={styles.status}>
        <Badge icon={CircleDot} color="accentDanger" label="Recording" />
        <Text role="timer" variant="largeTitle" font="mono">
          {formatPlaybackTime(durationMs)}
        </Text>
        <View style={styles.waveform}>
          <Waveform heights={recentLevels} progress={1} color="textPrimary" />
        </View>
        <Text variant="secondary" color="textSecondary" align="center">
          Up to 5 minutes. You can listen before you send.
        </Text>
      </Column>
      <Button icon={Square} label="Stop and review" onPress={finishRecording} />
      <Button
        label="Discard"
        variant="secondaryDanger"
        onPress={() => stopRecording(false).catch(handleFailure)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', paddingVertical: spacing.md },
  waveform: { width: BAR_COUNT * BAR_PITCH },
});
