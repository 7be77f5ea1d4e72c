import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

interface ThreadLayoutProps {
  timeline: ReactNode;
  /** The composer and its banners, which follow the keyboard. */
  children: ReactNode;
}

export function ThreadLayout({ timeline, children }: ThreadLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom inset, so the offset takes that padding back.
    <KeyboardAvoidingView
      behavior="padding"
      // Measures in the window, because the return-to-call bar moves the screen down.
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <View style={styles.fill}>{timeline}</View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, footer: { gap: spacing.sm } });
