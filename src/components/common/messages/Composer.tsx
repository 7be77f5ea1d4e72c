import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Layout';
import { FieldError } from '@/components/ui/TextField';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import { playHaptic } from '@/lib/haptics';
import { findLengthError } from '@/lib/text';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

interface ComposerProps extends Pick<TextInputProps, 'ref' | 'autoFocus' | 'onSelectionChange'> {
  text: string;
  placeholder: string;
  maxCharacterCount: number;
  isDisabled?: boolean;
  /** Keeps the text editable, but Send disabled. */
  isSendBlocked?: boolean;
  /** Lets a message without text be sent. */
  hasAttachments?: boolean;
  /** Above the text: attachments and suggestions. */
  header?: ReactNode;
  /** StatusLabels below the text. */
  notices?: ReactNode;
  /** IconButtons at the left of the toolbar. */
  tools?: ReactNode;
  /** IconButtons beside Send. */
  sendOptions?: ReactNode;
  onChangeText(text: string): void;
  onSend(): void;
}

export function Composer({
  text,
  maxCharacterCount,
  isDisabled,
  isSendBlocked,
  hasAttachments,
  header,
  notices,
  tools,
  sendOptions,
  onSend,
  ...inputProps
}: ComposerProps) {
  const colors = useColors();
  // Counted instead of limited with maxLength, which would silently cut pasted text.
  const lengthError = findLengthError(text, maxCharacterCount);
  const hasContent = text.trim() !== '' || hasAttachments;
  return (
    <Card style={[styles.card, !isDisabled && { borderColor: colors.inputBorder }]}>
      {header}
      <TextInput
        {...inputProps}
        aria-label="Message"
        multiline
        value={text}
        readOnly={isDisabled}
        style={[styles.input, isDisabled && styles.disabledInput]}
      />
      <View style={styles.notices}>
        {lengthError ? <FieldError message={lengthError} /> : notices}
      </View>
      {!isDisabled && (
        <View style={styles.toolbar}>
          <View style={styles.tools}>{tools}</View>
          {sendOptions}
          <IconButton
            icon={ArrowUp}
            label="Send"
            variant="primary"
            disabled={isSendBlocked || !hasContent || lengthError !== undefined}
            onPress={() => {
              playHaptic('send');
              onSend();
            }}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: 0, padding: spacing.xs, marginHorizontal: spacing.md },
  input: {
    flexShrink: 1,
    maxHeight: 160,
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.xs,
    textAlignVertical: 'top',
  },
  disabledInput: { paddingBottom: 10 },
  notices: { gap: spacing.xs, paddingHorizontal: spacing.md },
  toolbar: { flexDirection: 'row', alignItems: 'flex-end', marginTop: 2 },
  tools: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
