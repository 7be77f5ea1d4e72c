import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { CompactText, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint, MIN_TARGET_SIZE, radius, spacing, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { formatPlaybackTime, resampleWaveform } from './format';
import type { AudioPlayback } from './useAudioPlayback';
import { BAR_PITCH, Waveform } from './Waveform';

const SEEK_STEP_MS = 10_000;

interface AudioPlayerProps {
  /** From `useAudioPlayback`, so that the screen can also seek, as from a transcript. */
  playback: AudioPlayback;
  durationMs: number;
  /** Peak levels on any scale. */
  waveform: readonly number[];
  /** The text color of the bubble that holds the player. Without it, the player is for a card. */
  bubbleColor?: ColorName;
  onLongPress?(): void;
}

export function AudioPlayer({
  playback,
  durationMs,
  waveform,
  bubbleColor,
  onLongPress,
}: AudioPlayerProps) {
  const colors = useColors();
  const { isPlaying, isLoading, positionMs, rate } = playback;
  const hasStarted = isPlaying || positionMs > 0;
  const color = bubbleColor ?? 'textPrimary';
  return (
    <View style={[styles.player, !bubbleColor && styles.cardPlayer]}>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        aria-busy={isLoading}
        variant={bubbleColor ? 'plain' : 'primary'}
        color={bubbleColor}
        onPress={isPlaying ? playback.pause : playback.play}
        onLongPress={onLongPress}
      />
      <SeekBar
        positionMs={positionMs}
        durationMs={durationMs}
        waveform={waveform}
        color={color}
        onSeek={playback.seekTo}
      />
      <Text variant="caption" font="mono" color={bubbleColor ?? 'textSecondary'}>
        {formatPlaybackTime(hasStarted ? positionMs : durationMs)}
      </Text>
      {(hasStarted || !bubbleColor) && (
        <Touchable aria-label={`Speed ${rate}×`} onPress={playback.cycleRate} style={styles.speed}>
          <View style={[styles.speedBadge, { backgroundColor: getTint(colors[color]) }]}>
            <CompactText variant="caption" font="semibold" color={color}>
              {rate}×
            </CompactText>
          </View>
        </Touchable>
      )}
      {!hasStarted && bubbleColor && <View style={styles.endPadding} />}
    </View>
  );
}

interface SeekBarProps extends Pick<AudioPlayerProps, 'durationMs' | 'waveform'> {
  positionMs: number;
  color: ColorName;
  onSeek(positionMs: number): void;
}

function SeekBar({ positionMs, durationMs, waveform, color, onSeek }: SeekBarProps) {
  const [width, setWidth] = useState(0);
  // Applied on release, so that a touch that turns into a scroll does not seek.
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const clampPosition = (timeMs: number) => Math.min(Math.max(timeMs, 0), durationMs);
  const getTouchPosition = ({ nativeEvent }: GestureResponderEvent) =>
    clampPosition((nativeEvent.locationX / width) * durationMs);
  return (
    <View
      accessible
      role="slider"
      aria-label="Position"
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={Math.round(clampPosition(positionMs) / 1000)}
      aria-valuetext={`${formatPlaybackTime(positionMs)} of ${formatPlaybackTime(durationMs)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        onSeek(clampPosition(positionMs + direction * SEEK_STEP_MS));
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={(event) => setDragPositionMs(getTouchPosition(event))}
      onResponderRelease={(event) => {
        onSeek(getTouchPosition(event));
        setDragPositionMs(null);
      }}
      onResponderTerminate={() => setDragPositionMs(null)}
      style={styles.seekBar}
    >
      <Waveform
        heights={resampleWaveform(waveform, Math.floor(width / BAR_PITCH))}
        progress={(dragPositionMs ?? positionMs) / durationMs}
        color={color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center' },
  cardPlayer: { gap: spacing.xs },
  seekBar: {
    flex: 1,
    minWidth: 0,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginLeft: spacing.xs,
    marginRight: spacing.md,
  },
  speed: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE + spacing.sm,
    minHeight: MIN_TARGET_SIZE,
  },
  speedBadge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.badge },
  endPadding: { width: spacing.md },
});
