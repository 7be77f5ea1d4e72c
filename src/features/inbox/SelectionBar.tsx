import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { StyleSheet, View } from 'react-native';

import type { ConversationResponse } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { CompactText } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { MAX_RECIPIENT_COUNT, RECIPIENT_LIMIT_MESSAGE } from '@/features/bulkSend/limits';
import { getBulkSendHref } from '@/features/bulkSend/navigation';
import { pickTemplate } from '@/features/templates/pickTemplate';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { useSetReadState } from './useSetReadState';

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
    <View style={[styles.bar, { borderTopColor: colors.separator }]}>
      <BarButton
        icon={MailOpen}
        label="Mark read"
        disabled={isPending}
        onPress={() => setReadState(false)}
      />
      <BarButton
        icon={Mail}
        label="Mark unread"
        disabled={isPending}
        onPress={() => setReadState(true)}
      />
      <BarButton
        icon={FileText}
        label="Send template"
        disabled={isPending}
        onPress={openBulkSend}
      />
    </View>
  );
}

function BarButton({
  icon,
  label,
  ...props
}: TouchableProps & { icon: LucideIcon; label: string }) {
  return (
    <Touchable {...props} style={styles.button}>
      <Icon icon={icon} />
      <CompactText variant="caption" font="medium">
        {label}
      </CompactText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  button: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
