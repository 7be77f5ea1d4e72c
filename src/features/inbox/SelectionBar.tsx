import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { StyleSheet } from 'react-native';

import type { ConversationResponse } from '@/api/generated';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { showToast } from '@/components/ui/toasts';
import {
  getBulkSendHref,
  MAX_RECIPIENT_COUNT,
  RECIPIENT_LIMIT_MESSAGE,
} from '@/features/bulkSend/navigation';
import { pickTemplate } from '@/features/templates/pickTemplate';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { useSetReadState } from './useInboxSelection';

interface SelectionBarProps {
  conversations: ConversationResponse[];
  onFinish(): void;
}

export function SelectionBar({ conversations, onFinish }: SelectionBarProps) {
  const colors = useColors();
  const { mutate, isPending } = useSetReadState();
  const setReadState = (isUnread: boolean) =>
    mutate({ conversations, isUnread }, { onSuccess: onFinish });

  async function openBulkSend() {
    const contacts = conversations.flatMap((conversation) => conversation.contacts);
    const phones = [...new Set(contacts.map(({ phone }) => phone))];
    if (phones.length > MAX_RECIPIENT_COUNT) return showToast(RECIPIENT_LIMIT_MESSAGE, 'error');
    const template = await pickTemplate();
    if (!template) return;
    router.push(getBulkSendHref(template.id, phones));
    onFinish();
  }

  return (
    <Row justify="center" style={[styles.bar, { borderTopColor: colors.separator }]}>
      <Chip
        icon={MailOpen}
        label="Read"
        aria-label="Mark read"
        disabled={isPending}
        onPress={() => setReadState(false)}
      />
      <Chip
        icon={Mail}
        label="Unread"
        aria-label="Mark unread"
        disabled={isPending}
        onPress={() => setReadState(true)}
      />
      <Chip icon={FileText} label="Send template" disabled={isPending} onPress={openBulkSend} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { rowGap: 0, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderTopWidth: 1 },
});
