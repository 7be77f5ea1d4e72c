import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { formatTime } from '@/lib/dates';
import { useServices } from '@/services/context';
import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { FieldError } from './TextField';
import { Touchable } from './Touchable';

type Part = 'date' | 'time';

const PARTS = {
  date: { icon: Calendar, formatValue: (value: Date) => format(value, 'MMM d, yyyy') },
  time: { icon: Clock, formatValue: formatTime },
};

interface DateTimeFieldProps {
  label: string;
  mode: Part | 'datetime';
  /** In the phone's time zone. */
  value: Date | null;
  /** Where the picker starts while `value` is null. The default is now. */
  initialValue?: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  error?: string;
  onChange(value: Date): void;
  /** Makes the value optional. */
  onClear?(): void;
}

/** A date, a time or both, chosen with the system's picker. */
export function DateTimeField({
  label,
  mode,
  value,
  initialValue,
  minimumDate,
  maximumDate,
  error,
  onChange,
  onClear,
}: DateTimeFieldProps) {
  const { Picker, isDialog } = useServices().dateTimePicker;
  const [openPart, setOpenPart] = useState<Part | null>(null);
  const [mountTime] = useState(() => new Date());
  const pickerValue = value ?? initialValue ?? mountTime;

  function togglePicker(part: Part) {
    Keyboard.dismiss();
    setOpenPart(part === openPart ? null : part);
    // An inline picker never reports the value that it starts at.
    if (!value && !isDialog) onChange(pickerValue);
  }

  function clearValue() {
    setOpenPart(null);
    onClear?.();
  }

  return (
    <Column gap="xs">
      <Text variant="secondary" font="medium" color="textSecondary">
        {label}
      </Text>
      <Row>
        {(mode === 'datetime' ? (['date', 'time'] as const) : [mode]).map((part) => (
          <PartButton
            key={part}
            part={part}
            label={label}
            value={value}
            isOpen={part === openPart}
            hasError={Boolean(error)}
            onPress={() => togglePicker(part)}
          />
        ))}
        {value && onClear && (
          <IconButton
            icon={X}
            label={`Clear ${label}`}
            color="textSecondary"
            onPress={clearValue}
          />
        )}
      </Row>
      {openPart && (
        <Picker
          key={openPart}
          mode={openPart}
          label={`${label}, ${openPart}`}
          value={pickerValue}
          {...(openPart === 'date' && { minimumDate, maximumDate })}
          onChange={(picked) =>
            onChange(
              openPart === 'date'
                ? combineDateAndTime(picked, pickerValue)
                : combineDateAndTime(pickerValue, picked),
            )
          }
          onClose={() => setOpenPart(null)}
        />
      )}
      <FieldError message={error} />
    </Column>
  );
}

interface PartButtonProps {
  part: Part;
  label: string;
  value: Date | null;
  isOpen: boolean;
  hasError: boolean;
  onPress(): void;
}

function PartButton({ part, label, value, isOpen, hasError, onPress }: PartButtonProps) {
  const colors = useColors();
  const { icon, formatValue } = PARTS[part];
  const text = value ? formatValue(value) : `Choose a ${part}`;
  const restingBorderColor = isOpen ? colors.textPrimary : colors.inputBorder;
  const surface = {
    backgroundColor: colors.contentBackground,
    borderColor: hasError ? colors.accentDanger : restingBorderColor,
  };
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.button, surface]}
    >
      <Icon icon={icon} size={18} color="textSecondary" />
      <Text color={value ? 'textPrimary' : 'textSecondary'} style={styles.value}>
        {text}
      </Text>
    </Touchable>
  );
}

function combineDateAndTime(date: Date, time: Date): Date {
  const [hours, minutes] = [time.getHours(), time.getMinutes()];
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    padding: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
  },
  value: { flexShrink: 1 },
});
