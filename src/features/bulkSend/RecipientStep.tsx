import { useState } from 'react';

import { KeyboardAvoidingArea } from '@/components/common/KeyboardAvoidingArea';
import { Screen } from '@/components/common/Screen';
import { useHardwareBack } from '@/components/common/useHardwareBack';
import { ActionBar } from '@/components/ui/ActionBar';
import { StatusLabel } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { showToast } from '@/components/ui/toasts';
import { RecipientPicker, type Recipient } from '@/features/conversations/RecipientPicker';
import { playHaptic } from '@/lib/haptics';

import { MAX_RECIPIENT_COUNT, RECIPIENT_LIMIT_MESSAGE } from './limits';

interface RecipientStepProps {
  phones: string[];
  /** True when the preview opened this step, so that Back returns to it. */
  isEditing: boolean;
  onChange(phones: string[]): void;
  onContinue(): void;
}

export function RecipientStep({ phones, isEditing, onChange, onContinue }: RecipientStepProps) {
  const [search, setSearch] = useState('');
  const returnsToPreview = isEditing && phones.length > 0;
  useHardwareBack(returnsToPreview, onContinue);

  function toggleRecipient({ phone }: Recipient) {
    playHaptic('selection');
    if (phones.includes(phone)) return onChange(phones.filter((other) => other !== phone));
    if (phones.length === MAX_RECIPIENT_COUNT) return showToast(RECIPIENT_LIMIT_MESSAGE, 'error');
    onChange([...phones, phone]);
  }

  const subtitle = <StatusLabel label={`${phones.length} of ${MAX_RECIPIENT_COUNT} people`} />;
  return (
    <Screen
      header={
        <StackHeader
          title="Choose recipients"
          subtitle={subtitle}
          onBack={returnsToPreview ? onContinue : undefined}
        />
      }
    >
      <KeyboardAvoidingArea>
        <RecipientPicker
          search={search}
          selectedPhones={phones}
          requiresContact
          onChangeSearch={setSearch}
          onPress={toggleRecipient}
        />
        <ActionBar>
          <Button label="Preview texts" disabled={phones.length === 0} onPress={onContinue} />
        </ActionBar>
      </KeyboardAvoidingArea>
    </Screen>
  );
}
