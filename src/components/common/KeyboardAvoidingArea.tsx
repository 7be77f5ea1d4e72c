import { StyleSheet, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills its parent and ends above the keyboard. Its last child pads the bottom inset. */
export function KeyboardAvoidingArea({ style, ...props }: ViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      // Measures in the window, because the return-to-call bar moves the screen down.
      automaticOffset
      // The keyboard covers the bottom inset, so the offset takes that padding back.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.area, style]}
    />
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
