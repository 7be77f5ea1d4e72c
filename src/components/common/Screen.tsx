import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { SkeletonCards } from '@/components/ui/placeholders';
import { useIsOffline } from '@/sync/connection';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { SkeletonContext } from './QueryContent';

/** Keeps a focused field's hint or error above the keyboard too. */
const MIN_KEYBOARD_CLEARANCE = 96;
const SKELETON = <SkeletonCards />;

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

interface ScrollScreenProps extends ScreenProps {
  /** The main buttons of a long screen. They stay in view, also above the keyboard. */
  actions?: ReactNode;
}

/** A Screen of cards or form fields that scrolls, and keeps the focused field above the keyboard. */
export function ScrollScreen({
  background = 'groupedBackground',
  actions,
  children,
  ...props
}: ScrollScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const [actionBarHeight, setActionBarHeight] = useState(0);
  // The bar rides on the keyboard, and grows when its buttons stack.
  const keyboardClearance = Math.max(
    MIN_KEYBOARD_CLEARANCE,
    actionBarHeight - insets.bottom + spacing.xxl,
  );
  const bottomInset = actions ? 0 : insets.bottom;
  return (
    <Screen background={background} {...props}>
      <View style={[styles.separator, isScrolled && { backgroundColor: colors.separator }]} />
      <KeyboardAwareScrollView
        bottomOffset={keyboardClearance}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
      >
        <SkeletonContext value={SKELETON}>{children}</SkeletonContext>
      </KeyboardAwareScrollView>
      {actions && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setActionBarHeight(nativeEvent.layout.height)}
        >
          <ActionBar>{actions}</ActionBar>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
  separator: { height: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
