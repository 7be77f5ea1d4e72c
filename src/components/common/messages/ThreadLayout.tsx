import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

import { KeyboardAvoidingArea } from '../KeyboardAvoidingArea';

interface ThreadLayoutProps {
  timeline: ReactNode;
  /** The composer and its banners, which follow the keyboard. */
  children: ReactNode;
}

export function ThreadLayout({ timeline, children }: ThreadLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingArea>
      <View style={styles.timeline}>{timeline}</View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>{children}</View>
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  // Shrinks, so that Send stays in view when large text and the keyboard leave little room.
  footer: { flexShrink: 1, gap: spacing.sm },
});
