import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { IconButton } from './Button';
import { AreModalsHiddenContext } from './modalVisibility';
import { HeaderTextGroup, Text } from './Text';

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
      statusBarTranslucent
      style={styles.modal}
    >
      {/* The modal's own avoidKeyboard does nothing on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.contentBackground, borderColor: colors.separator },
          ]}
        >
          <View style={styles.header}>
            <HeaderTextGroup style={styles.title}>
              <Text role="heading" variant="title">
                {title}
              </Text>
            </HeaderTextGroup>
            <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24, borderTopWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
