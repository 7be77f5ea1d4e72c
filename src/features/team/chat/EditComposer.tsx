import { useMutation, useQueryClient } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { editChatMessage, type ChatMessageResponse } from '@/api/generated';
import { useDiscardConfirmation } from '@/components/common/forms';
import { StatusLabel } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { spacing } from '@/theme/tokens';

import { cacheChatMessage } from '../cache';
import { MentionComposer } from './MentionComposer';

interface EditComposerProps {
  message: ChatMessageResponse;
  onClose(): void;
}

export function EditComposer({ message, onClose }: EditComposerProps) {
  const queryClient = useQueryClient();
  const [text, setText] = useState(message.body);
  const saving = useMutation({
    mutationFn: (body: string) =>
      editChatMessage({ path: { chat_message_id: message.id }, body: { body } }),
    onSuccess: (editedMessage) => cacheChatMessage(queryClient, editedMessage),
  });
  useDiscardConfirmation(text !== message.body);
  return (
    <MentionComposer
      chatId={message.chatId}
      text={text}
      placeholder="Edit your message"
      autoFocus
      isDisabled={saving.isPending}
      hasAttachments={message.attachments.length > 0}
      header={
        <View style={styles.header}>
          <StatusLabel icon={Pencil} label="Editing. The archive keeps the original." />
          <IconButton icon={X} label="Cancel editing" color="textSecondary" onPress={onClose} />
        </View>
      }
      onChangeText={setText}
      onSend={() => saving.mutate(text.trim(), { onSuccess: onClose })}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
  },
});
