import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateCurrentUser, type UpdateProfileRequest } from '@/api/generated';
import { showDialog } from '@/components/ui/dialogs';
import { ChoiceRow, Section } from '@/components/ui/Section';
import { playHaptic } from '@/lib/haptics';

import { PRESENCE_STATUSES } from './presence';
import { currentUserQuery } from './queries';

type ChosenPresence = NonNullable<UpdateProfileRequest['chosenPresence']>;

const CHOICES: { presence: ChosenPresence; description: string }[] = [
  { presence: 'available', description: 'Calls and transfers ring your phone.' },
  { presence: 'busy', description: 'Teammates see that you’re busy. Calls still ring.' },
  { presence: 'away', description: 'The receptionist answers, and transfers are off.' },
];

/** Returns a function that opens the sheet in which the user sets their presence. */
export function usePresencePicker(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { mutate: savePresence } = useMutation({
    mutationFn: (chosenPresence: ChosenPresence) => updateCurrentUser({ body: { chosenPresence } }),
    onSuccess: (user) => queryClient.setQueryData(currentUserQuery.queryKey, user),
  });

  return async () => {
    const currentPresence = queryClient.getQueryData(currentUserQuery.queryKey)?.chosenPresence;
    const chosenPresence = await showDialog<ChosenPresence>('Your status', (close) => (
      <Section footer="You show as On call automatically during a call.">
        {CHOICES.map(({ presence, description }) => (
          <ChoiceRow
            key={presence}
            icon={PRESENCE_STATUSES[presence].icon}
            label={PRESENCE_STATUSES[presence].label}
            description={description}
            isSelected={presence === currentPresence}
            onPress={() => close(presence)}
          />
        ))}
      </Section>
    ));
    if (!chosenPresence) return;
    playHaptic('selection');
    savePresence(chosenPresence);
  };
}
