import { use, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { textStyles } from '@/theme/tokens';
import { ColorSchemeContext, useColors } from '@/theme/useColors';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An input in the app's type and colors, without a frame. */
export function TextInput({ style, ...props }: TextInputProps) {
  const colors = useColors();
  const { fontFamily, fontSize } = textStyles.body;
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={use(ColorSchemeContext)}
      {...props}
      style={[{ fontFamily, fontSize, color: colors.textPrimary, minWidth: 0 }, style]}
    />
  );
}
