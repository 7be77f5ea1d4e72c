import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View, type PressableProps } from 'react-native';

import { spacing, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon } from './Icon';
import { Card, Column, Row } from './Layout';
import { Text } from './Text';

// The same in both themes, as on the platforms' own switches.
const SWITCH_OFF_COLOR = '#8c8c8c';
const SWITCH_THUMB_COLOR = '#ffffff';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A titled card of rows, as in Settings. */
export function Section({ title, footer, children }: SectionProps) {
  return (
    <Column gap="sm">
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
      {footer ? (
        <Text variant="caption" color="textSecondary">
          {footer}
        </Text>
      ) : null}
    </Column>
  );
}

export function SectionTitle({ children }: { children: ReactNode }) {
  return (
    <Text role="heading" variant="secondary" font="medium" color="textSecondary">
      {children}
    </Text>
  );
}

interface RowContentProps {
  label: string;
  icon?: LucideIcon;
  description?: string;
  /** Text, or a Badge. */
  value?: ReactNode;
  color?: ColorName;
}

function RowContent({
  label,
  icon,
  description,
  value,
  color,
  children,
}: RowContentProps & { children?: ReactNode }) {
  const colors = useColors();
  return (
    <>
      {icon && <Icon icon={icon} color={color ?? 'textSecondary'} />}
      <View style={[styles.body, { borderBottomColor: colors.separator }]}>
        <View style={styles.content}>
          <Row justify="space-between">
            <Text color={color} style={styles.shrinking}>
              {label}
            </Text>
            {typeof value === 'string' ? (
              <Text variant="secondary" color="textSecondary" style={styles.shrinking}>
                {value}
              </Text>
            ) : (
              value
            )}
          </Row>
          {description ? (
            <Text variant="secondary" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </>
  );
}

function PressableRow(props: PressableProps) {
  const colors = useColors();
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.controlFill },
        props.disabled && styles.disabled,
      ]}
    />
  );
}

interface SectionRowProps extends RowContentProps {
  onPress?(): void;
  disabled?: boolean;
  /** False for a row that acts in place instead of opening a screen. */
  hasChevron?: boolean;
  /** A short Badge, centered beside the label and description. */
  trailing?: ReactNode;
}

export function SectionRow({
  onPress,
  disabled,
  hasChevron = true,
  trailing,
  ...content
}: SectionRowProps) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content}>{trailing}</RowContent>
      </View>
    );
  }
  return (
    <PressableRow role="button" onPress={onPress} disabled={disabled}>
      <RowContent {...content}>
        {trailing}
        {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
      </RowContent>
    </PressableRow>
  );
}

interface ChoiceRowProps extends RowContentProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ChoiceRow({
  role = 'radio',
  isSelected,
  disabled,
  onPress,
  ...content
}: ChoiceRowProps) {
  return (
    <PressableRow role={role} aria-checked={isSelected} disabled={disabled} onPress={onPress}>
      <RowContent {...content}>
        <SelectionMark isSelected={isSelected} />
      </RowContent>
    </PressableRow>
  );
}

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const colors = useColors();
  const surface = isSelected
    ? { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary }
    : { borderColor: colors.textSecondary };
  return (
    <View style={[styles.mark, surface]}>
      {isSelected && <Icon icon={Check} size={14} color="textInverse" />}
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, disabled, onChange, ...content }: SwitchRowProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <RowContent {...content}>
        <Switch
          aria-label={content.label}
          value={isOn}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={{ false: SWITCH_OFF_COLOR, true: colors.accentSuccess }}
          thumbColor={SWITCH_THUMB_COLOR}
        />
      </RowContent>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  // Hides the last row's separator under the card's edge.
  rows: { marginBottom: -1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingVertical: 10,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
  },
  content: { flex: 1 },
  shrinking: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
  },
});
