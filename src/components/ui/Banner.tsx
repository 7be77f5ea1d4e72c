import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getTint, radius, spacing, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  description?: string;
  /** Actions, shown below the text. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, color, title, description, children, style }: BannerProps) {
  const colors = useColors();
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: getTint(colors[color]) }, style]}>
      <View style={styles.icon}>
        <Icon icon={icon} size={16} color={color} />
      </View>
      <View style={styles.content}>
        <Text variant="secondary" font="medium" color={color}>
          {title}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  icon: { paddingTop: 2 },
  content: { flex: 1, gap: 2 },
});
