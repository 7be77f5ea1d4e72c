import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { TranscriptLine } from '@/api/generated';
import { formatPlaybackTime } from '@/components/common/media/format';
import type { AudioPlayback } from '@/components/common/media/useAudioPlayback';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

// An hour has about 800 lines, which would delay opening the screen.
const PAGE_LINE_COUNT = 60;
// A player can report a position just before the one that it was asked to seek to.
const SEEK_TOLERANCE_MS = 100;

interface TranscriptLinesProps {
  lines: readonly TranscriptLine[];
  playback: AudioPlayback;
}

export function TranscriptLines({ lines, playback }: TranscriptLinesProps) {
  const [pageCount, setPageCount] = useState(1);
  const currentIndex = findCurrentLineIndex(lines, playback);
  const currentPageCount = Math.floor(currentIndex / PAGE_LINE_COUNT) + 1;
  const visiblePageCount = Math.max(pageCount, currentPageCount);
  const visibleLines = lines.slice(0, visiblePageCount * PAGE_LINE_COUNT);

  return (
    <>
      <View style={styles.lines}>
        {visibleLines.map((line, index) => (
          <PlayableLine
            key={index}
            line={line}
            isCurrent={index === currentIndex}
            playback={playback}
          />
        ))}
      </View>
      {visibleLines.length < lines.length && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setPageCount(visiblePageCount + 1)}
        />
      )}
    </>
  );
}

/** Returns -1 before playback starts. */
export function findCurrentLineIndex(
  lines: readonly TranscriptLine[],
  { isPlaying, positionMs }: AudioPlayback,
): number {
  if (!isPlaying && positionMs === 0) return -1;
  return lines.filter(({ startMs }) => startMs <= positionMs + SEEK_TOLERANCE_MS).length - 1;
}

interface PlayableLineProps {
  line: TranscriptLine;
  isCurrent: boolean;
  playback: AudioPlayback;
}

export function PlayableLine({ line, isCurrent, playback }: PlayableLineProps) {
  const colors = useColors();
  const time = formatPlaybackTime(line.startMs);
  return (
    <Pressable
      role="button"
      aria-label={`${line.speakerName}, ${isCurrent ? 'current line' : time}: ${line.text}`}
      accessibilityHint="Plays the recording from here"
      onPress={() => {
        playback.seekTo(line.startMs);
        playback.play();
      }}
      style={({ pressed }) => [
        styles.line,
        (pressed || isCurrent) && { backgroundColor: colors.controlFill },
      ]}
    >
      <Row>
        <Text variant="secondary" font="semibold">
          {line.speakerName}
        </Text>
        <Text variant="caption" font="mono" color="textSecondary">
          {time}
        </Text>
        {isCurrent && <Icon icon={Volume2} size={14} />}
      </Row>
      <Text variant="secondary">{line.text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Lets the highlight extend into the card's padding, with the text still aligned to it.
  lines: { margin: -spacing.sm },
  line: { gap: 2, paddingHorizontal: spacing.sm, paddingVertical: 6, borderRadius: radius.button },
});
