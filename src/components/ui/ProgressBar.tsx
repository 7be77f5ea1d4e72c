import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.controlFill }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.textPrimary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radius.pill },
});
