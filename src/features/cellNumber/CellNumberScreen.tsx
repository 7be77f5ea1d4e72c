import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { removeCellNumber, type UserResponse } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { Badge } from '@/components/ui/Badge';
import { confirmAction } from '@/components/ui/dialogs';
import { StackHeader } from '@/components/ui/headers';
import { Section, SectionRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import { currentUserQuery } from '@/features/account/queries';
import { formatPhoneNumber } from '@/lib/phoneNumbers';

import { CellCodeForm } from './CellCodeForm';
import { CellNumberForm } from './CellNumberForm';

export function CellNumberScreen() {
  const userQuery = useQuery(currentUserQuery);
  return (
    <ScrollScreen header={<StackHeader title="Cell number" />}>
      <Text variant="secondary" color="textSecondary">
        Move to cell continues a live call on this number. Clients only ever see your business
        number.
      </Text>
      <QueryContent query={userQuery}>
        {(user) => <CellNumberSteps cellNumber={user.cellNumber} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function CellNumberSteps({ cellNumber }: { cellNumber: string | null }) {
  const queryClient = useQueryClient();
  const [step, setStep] = useState<'overview' | 'number' | 'code'>('overview');
  const [unverifiedNumber, setUnverifiedNumber] = useState<string>();

  function applyChange(user: UserResponse) {
    queryClient.setQueryData(currentUserQuery.queryKey, user);
    setStep('overview');
    setUnverifiedNumber(undefined);
    showToast(user.cellNumber ? 'Cell number verified' : 'Cell number removed');
  }

  const removal = useMutation({ mutationFn: () => removeCellNumber(), onSuccess: applyChange });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: 'Remove your cell number?',
      message: 'You won’t be able to move calls to your cell until you verify a number again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  if (step === 'code' && unverifiedNumber) {
    return (
      <CellCodeForm
        phone={unverifiedNumber}
        onVerified={applyChange}
        onChangeNumber={() => setStep('number')}
      />
    );
  }
  if (!cellNumber || step === 'number') {
    return (
      <CellNumberForm
        initialPhone={unverifiedNumber}
        onCodeSent={(phone) => {
          setUnverifiedNumber(phone);
          setStep('code');
        }}
        onCancel={cellNumber ? () => setStep('overview') : undefined}
      />
    );
  }
  return (
    <Section>
      <SectionRow
        icon={Smartphone}
        label={formatPhoneNumber(cellNumber)}
        value={<Badge icon={BadgeCheck} color="accentSuccess" label="Verified" />}
      />
      <SectionRow icon={Pencil} label="Change number" onPress={() => setStep('number')} />
      <SectionRow
        icon={Trash2}
        label="Remove number"
        color="accentDanger"
        hasChevron={false}
        disabled={removal.isPending}
        onPress={confirmRemoval}
      />
    </Section>
  );
}
