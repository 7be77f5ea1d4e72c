import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Column } from './Layout';

/** A screen's main buttons, which stay in view below its scrolling content. */
export function ActionBar({ children }: { children: ReactNode }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const surface = { backgroundColor: colors.contentBackground, borderTopColor: colors.separator };
  return (
    <Column gap="sm" style={[styles.bar, surface, { paddingBottom: insets.bottom + spacing.sm }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
