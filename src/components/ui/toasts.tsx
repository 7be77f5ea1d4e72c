import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = { success: 2500, error: 6000 };
/** Clears a screen's header, so that its title and buttons stay readable. */
const TOP_OFFSET = 62;

interface Toast {
  message: string;
  kind: keyof typeof DURATION_MS;
}

const useToastStore = create<{ toast: Toast | null; barHeight: number }>(() => ({
  toast: null,
  barHeight: 0,
}));

export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  AccessibilityInfo.announceForAccessibility(message);
  useToastStore.setState({ toast: { message, kind } });
}

/** Moves toasts down while a bar of `barHeight` is mounted above every screen's header. */
export function useToastOffset(barHeight: number): void {
  useEffect(() => {
    useToastStore.setState({ barHeight });
    return () => useToastStore.setState({ barHeight: 0 });
  }, [barHeight]);
}

export function ToastHost() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { toast, barHeight } = useToastStore();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToastStore.setState({ toast: null }),
      DURATION_MS[toast.kind],
    );
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <View style={[styles.container, { top: insets.top + barHeight + TOP_OFFSET }]}>
      <View
        role="status"
        style={[
          styles.toast,
          { backgroundColor: colors.textPrimary, borderColor: colors.contentBackground },
        ]}
      >
        <Icon
          icon={toast.kind === 'error' ? CircleAlert : CircleCheck}
          size={18}
          color="textInverse"
        />
        <Text variant="secondary" font="medium" color="textInverse" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    // Separates the toast from a button or bubble of the same color beneath it.
    borderWidth: 2,
    maxWidth: '100%',
  },
  message: { flexShrink: 1 },
});
