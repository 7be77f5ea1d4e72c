import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const BUBBLES = [
  { width: '55%', height: 40, alignSelf: 'flex-start' },
  { width: '72%', height: 62, alignSelf: 'flex-end' },
  { width: '64%', height: 62, alignSelf: 'flex-start' },
  { width: '42%', height: 40, alignSelf: 'flex-end' },
] as const;

/** `hasBottomInset` is for a screen that has no composer yet. */
export function SkeletonBubbles({ hasBottomInset }: { hasBottomInset?: boolean }) {
  const insets = useSafeAreaInsets();
  const fill = { backgroundColor: useColors().controlFill };
  return (
    <View
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, hasBottomInset && { marginBottom: insets.bottom }]}
    >
      {BUBBLES.map((bubble) => (
        <View key={bubble.width} style={[styles.bubble, fill, bubble]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md, padding: spacing.lg },
  bubble: { borderRadius: radius.card },
});
