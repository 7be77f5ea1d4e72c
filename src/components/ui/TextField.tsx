import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, onBlur, style, ...props }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.textPrimary : colors.inputBorder;
  const surface = {
    backgroundColor: colors.contentBackground,
    borderColor: error ? colors.accentDanger : restingBorderColor,
  };
  return (
    <Column gap="xs">
      <Text variant="secondary" font="medium" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, surface, style]}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon icon={CircleAlert} size={15} color="accentDanger" />
      <Text variant="secondary" color="accentDanger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, padding: spacing.md, borderRadius: radius.input, borderWidth: 1 },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
});
