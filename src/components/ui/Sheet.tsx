import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { IconButton } from './Button';
import { AreModalsHiddenContext } from './modalVisibility';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** iOS cannot present another sheet or a system picker until this is called. */
  onHidden?(): void;
  children: ReactNode;
}

export function Sheet({ isOpen, title, onClose, onHidden, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isHidden = use(AreModalsHiddenContext);
  const durationMs = useReducedMotion() ? 1 : 220;
  return (
    <Modal
      aria-label={title}
      isVisible={isOpen && !isHidden}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.5}
      avoidKeyboard
      statusBarTranslucent
      style={[styles.modal, { marginTop: insets.top + spacing.xl }]}
    >
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.contentBackground, borderColor: colors.separator },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', margin: 0 },
  sheet: { flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24, borderTopWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
