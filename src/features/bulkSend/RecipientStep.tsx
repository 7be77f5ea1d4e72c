import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ThreadLayout } from '@/components/common/messages/ThreadLayout';
import { Screen } from '@/components/common/Screen';
import { StatusLabel } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { showToast } from '@/components/ui/toasts';
import { RecipientPicker, type Recipient } from '@/features/conversations/RecipientPicker';
import { playHaptic } from '@/lib/haptics';
import { spacing } from '@/theme/tokens';

import { MAX_RECIPIENT_COUNT, RECIPIENT_LIMIT_MESSAGE } from './navigation';

interface RecipientStepProps {
  phones: string[];
  onChange(phones: string[]): void;
  onContinue(): void;
}

export function RecipientStep({ phones, onChange, onContinue }: RecipientStepProps) {
  const [search, setSearch] = useState('');

  function toggleRecipient({ id, phone }: Recipient) {
    playHaptic('selection');
    if (phones.includes(phone)) return onChange(phones.filter((other) => other !== phone));
    if (!id) return showToast('Add this number to your contacts first.', 'error');
    if (phones.length === MAX_RECIPIENT_COUNT) return showToast(RECIPIENT_LIMIT_MESSAGE, 'error');
    onChange([...phones, phone]);
  }

  const picker = (
    <RecipientPicker
      search={search}
      selectedPhones={phones}
      isDisabled={false}
      onChangeSearch={setSearch}
      onPress={toggleRecipient}
    >
      {null}
    </RecipientPicker>
  );
  const subtitle = <StatusLabel label={`${phones.length} of ${MAX_RECIPIENT_COUNT} people`} />;
  return (
    <Screen header={<StackHeader title="Choose recipients" subtitle={subtitle} />}>
      <ThreadLayout timeline={picker}>
        <Button
          label="Preview texts"
          disabled={phones.length === 0}
          style={styles.button}
          onPress={onContinue}
        />
      </ThreadLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
