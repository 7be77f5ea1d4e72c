import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'textPrimary', foreground: 'textInverse' },
  secondary: { fill: 'controlFill', foreground: 'textPrimary' },
  secondaryDanger: { fill: 'controlFill', foreground: 'accentDanger' },
  danger: { fill: 'accentDanger', foreground: 'textInverse' },
  plain: { fill: null, foreground: 'textPrimary' },
} satisfies Record<string, { fill: ColorName | null; foreground: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { fill, foreground } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={foreground} />
      )}
      <Text font="medium" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'icon' | 'isBusy'> {
  icon: LucideIcon;
  color?: ColorName;
}

/** `label` is read by screen readers and not shown. */
export function IconButton({
  label,
  icon,
  variant = 'plain',
  color,
  style,
  ...props
}: IconButtonProps) {
  const colors = useColors();
  const { fill, foreground } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.iconButton, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon icon={icon} size={21} color={color ?? foreground} />
    </Touchable>
  );
}

/** A small text button inside a line of captions. Its touch target extends beyond the text. */
export function InlineButton({
  label,
  ...props
}: Omit<ButtonProps, 'icon' | 'variant' | 'isBusy'>) {
  return (
    <Touchable hitSlop={{ top: 14, bottom: 14, left: 8, right: 8 }} {...props}>
      <Text variant="caption" font="semibold">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.pill,
  },
});
