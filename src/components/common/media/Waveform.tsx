import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

export const BAR_PITCH = 5;
const BAR_WIDTH = 3;
const MIN_HEIGHT = 3;
const MAX_HEIGHT = 24;

interface WaveformProps {
  /** From 0 to 1. */
  heights: readonly number[];
  /** The fraction of the bars that is drawn in full color. */
  progress: number;
  color: ColorName;
}

export function Waveform({ heights, progress, color }: WaveformProps) {
  const backgroundColor = useColors()[color];
  return (
    <View aria-hidden style={styles.bars}>
      {heights.map((height, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              backgroundColor,
              height: Math.max(MIN_HEIGHT, height * MAX_HEIGHT),
              opacity: index < progress * heights.length ? 1 : 0.35,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MAX_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH },
});
