import Eye from 'lucide-react-native/icons/eye';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { KeyboardAvoidingArea } from '@/components/common/KeyboardAvoidingArea';
import { Screen } from '@/components/common/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { StatusLabel } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { StackHeader } from '@/components/ui/headers';
import { showToast } from '@/components/ui/toasts';
import { getContactName } from '@/features/contacts/contactName';
import { playHaptic } from '@/lib/haptics';
import { spacing } from '@/theme/tokens';

import { MAX_GROUP_SIZE } from './labels';
import { RecipientPicker, type Recipient } from './RecipientPicker';
import { useStartConversation } from './useStartConversation';

export function NewGroupScreen() {
  const [search, setSearch] = useState('');
  const [recipients, setRecipients] = useState<Recipient[]>([]);
  const { mutate: startConversation, isPending } = useStartConversation('replace');
  const phones = recipients.map(({ phone }) => phone);

  function toggleRecipient(recipient: Recipient) {
    playHaptic('selection');
    if (phones.includes(recipient.phone))
      return setRecipients(recipients.filter(({ phone }) => phone !== recipient.phone));
    if (recipient.optedOut)
      return showToast(`${getContactName(recipient)} opted out and can’t join a group.`, 'error');
    if (recipients.length === MAX_GROUP_SIZE)
      return showToast(`A group can have up to ${MAX_GROUP_SIZE} people.`, 'error');
    setRecipients([recipient, ...recipients]);
    setSearch('');
  }

  const picker = (
    <RecipientPicker
      search={search}
      selectedPhones={phones}
      isDisabled={isPending}
      onChangeSearch={setSearch}
      onPress={toggleRecipient}
    >
      <RecipientChips recipients={recipients} onRemove={toggleRecipient} />
    </RecipientPicker>
  );
  const subtitle = <StatusLabel label={`${recipients.length} of ${MAX_GROUP_SIZE} people · SMS`} />;
  return (
    <Screen header={<StackHeader title="New group" subtitle={subtitle} />}>
      <KeyboardAvoidingArea>
        {picker}
        <ActionBar>
          <StatusLabel
            icon={Eye}
            color="accentWarning"
            label="Everyone in a group sees each other’s numbers and replies."
          />
          <Button
            label="Start group"
            disabled={recipients.length < 2}
            isBusy={isPending}
            onPress={() => startConversation({ phones })}
          />
        </ActionBar>
      </KeyboardAvoidingArea>
    </Screen>
  );
}

interface RecipientChipsProps {
  recipients: Recipient[];
  onRemove(recipient: Recipient): void;
}

function RecipientChips({ recipients, onRemove }: RecipientChipsProps) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {recipients.map((recipient) => (
          <Chip
            key={recipient.phone}
            icon={X}
            label={getContactName(recipient)}
            aria-label={`Remove ${getContactName(recipient)}`}
            isSelected
            onPress={() => onRemove(recipient)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
