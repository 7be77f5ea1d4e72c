import { Pressable, StyleSheet, View } from 'react-native';

import { playHaptic } from '@/lib/haptics';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { CompactText } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.controlFill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={({ pressed }) => [
              styles.segment,
              (isSelected || pressed) && { backgroundColor: colors.contentBackground },
            ]}
          >
            <CompactText
              variant="secondary"
              font="medium"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
            >
              {option.label}
            </CompactText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', padding: spacing.xs, borderRadius: radius.input },
  segment: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE - 2 * spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input - spacing.xs,
  },
});
