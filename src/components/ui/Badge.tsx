import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { getTint, radius, spacing, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon } from './Icon';
import { Text } from './Text';

export interface StatusProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
}

/** A state as an icon plus text. */
export function StatusLabel({ label, icon, color = 'textSecondary' }: StatusProps) {
  return (
    <View style={styles.label}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text
        variant="caption"
        font={color === 'textSecondary' ? 'regular' : 'medium'}
        color={color}
        style={styles.text}
      >
        {label}
      </Text>
    </View>
  );
}

/** A StatusLabel on a tint of its color. */
export function Badge({ color = 'textSecondary', ...props }: StatusProps) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      <StatusLabel color={color} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
  badge: { flexShrink: 1, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.badge },
});
