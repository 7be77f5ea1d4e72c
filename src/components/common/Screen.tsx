import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { useIsOffline } from '@/sync/connection';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

interface ScreenProps {
  /** A TabHeader or a StackHeader. */
  header?: ReactNode;
  background?: 'contentBackground' | 'groupedBackground';
  children: ReactNode;
}

/** The frame of every screen: background, top inset, header and the offline banner. */
export function Screen({ header, background = 'contentBackground', children }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  return (
    <View style={[styles.screen, { backgroundColor: colors[background], paddingTop: insets.top }]}>
      {header}
      {isOffline && (
        <Banner icon={WifiOff} color="accentWarning" title="Offline" style={styles.banner} />
      )}
      {children}
    </View>
  );
}

/** A Screen of cards or form fields that scrolls, and keeps the focused field above the keyboard. */
export function ScrollScreen({
  background = 'groupedBackground',
  children,
  ...props
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <Screen background={background} {...props}>
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
