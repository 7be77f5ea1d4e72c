import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getTint, radius, spacing, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon } from './Icon';
import { Text } from './Text';

const ICON_SIZE = 16;

interface BannerProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  description?: string;
  /** Shown beside the text, where height is scarce. */
  iconButtons?: ReactNode;
  /** Actions, shown below the text. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  color,
  title,
  description,
  iconButtons,
  children,
  style,
}: BannerProps) {
  const colors = useColors();
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: getTint(colors[color]) }, style]}>
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Icon icon={icon} size={ICON_SIZE} color={color} />
          <Text variant="secondary" font="medium" color={color} style={styles.title}>
            {title}
          </Text>
        </View>
        {description ? <Text variant="secondary">{description}</Text> : null}
        {children}
      </View>
      {iconButtons && <View style={styles.iconButtons}>{iconButtons}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  content: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  iconButtons: { flexDirection: 'row', marginRight: -spacing.sm },
});
