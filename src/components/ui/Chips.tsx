import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { playHaptic } from '@/lib/haptics';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected, ...props }: ChipProps) {
  const colors = useColors();
  const foreground = isSelected ? 'textInverse' : 'textPrimary';
  const surface = isSelected
    ? { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary }
    : { backgroundColor: colors.contentBackground, borderColor: colors.separator };
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.chip, surface]}>
        {icon && <Icon icon={icon} size={14} color={foreground} />}
        <Text variant="secondary" font="medium" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.wrappingRow}>{children}</View>;
}

interface FilterChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label="Filter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
