import type { Ref } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { Column } from '@/components/ui/Layout';
import { FieldError } from '@/components/ui/TextField';
import { fontFamilies, radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

interface CodeFieldProps {
  ref?: Ref<OtpInputRef>;
  error?: string | null;
  onFilled(code: string): void;
}

/** Six digits, with the phone's one-time code autofill. */
export function CodeField({ ref, error, onFilled }: CodeFieldProps) {
  const colors = useColors();
  return (
    <Column gap="sm">
      <OtpInput
        ref={ref}
        numberOfDigits={6}
        onFilled={onFilled}
        focusColor={error ? colors.accentDanger : colors.textPrimary}
        textInputProps={{ 'aria-label': 'Six-digit code' }}
        theme={{
          containerStyle: { gap: spacing.sm },
          pinCodeContainerStyle: {
            flex: 1,
            height: 'auto',
            minHeight: 56,
            borderRadius: radius.input,
            borderColor: error ? colors.accentDanger : colors.inputBorder,
            backgroundColor: colors.groupedBackground,
          },
          pinCodeTextStyle: {
            fontFamily: fontFamilies.mono,
            fontSize: 22,
            color: colors.textPrimary,
          },
        }}
      />
      <FieldError message={error} />
    </Column>
  );
}
