import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { use } from 'react';

import type { DateTimePickerProps, DateTimePickerService } from '@/services/dateTimePicker';
import { fontFamilies, radius, spacing } from '@/theme/tokens';
import { ColorSchemeContext, useColors } from '@/theme/useColors';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function BrowserPicker({ mode, label, value, onChange, ...limits }: DateTimePickerProps) {
  const colors = useColors();
  const pattern = INPUT_PATTERNS[mode];
  return (
    <input
      type={mode}
      aria-label={label}
      autoFocus
      defaultValue={format(value, pattern)}
      min={limits.minimumDate && format(limits.minimumDate, pattern)}
      max={limits.maximumDate && format(limits.maximumDate, pattern)}
      onChange={(event) => {
        const typedValue = parse(event.target.value, pattern, value);
        if (isValid(typedValue)) onChange(typedValue);
      }}
      style={{
        padding: spacing.md,
        border: 'none',
        borderRadius: radius.input,
        font: `16px ${fontFamilies.regular}`,
        color: colors.textPrimary,
        background: colors.controlFill,
        colorScheme: use(ColorSchemeContext),
      }}
    />
  );
}

export const dateTimePicker: DateTimePickerService = { isDialog: false, Picker: BrowserPicker };
