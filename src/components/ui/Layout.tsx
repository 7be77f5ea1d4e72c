import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

interface GroupProps extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Column({ gap = 'md', style, ...props }: GroupProps) {
  return <View {...props} style={[{ gap: spacing[gap] }, style]} />;
}

/** A row that wraps when large text needs the space. */
export function Row({
  gap = 'sm',
  justify,
  style,
  ...props
}: GroupProps & { justify?: ViewStyle['justifyContent'] }) {
  return (
    <View
      {...props}
      style={[styles.row, { columnGap: spacing[gap], justifyContent: justify }, style]}
    />
  );
}

export function Card({ style, ...props }: ViewProps) {
  const colors = useColors();
  const surface = { backgroundColor: colors.contentBackground, borderColor: colors.separator };
  return <View {...props} style={[styles.card, surface, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.xs },
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
