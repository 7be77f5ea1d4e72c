import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { deactivateMember, type MemberResponse } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/dialogs';
import { pickOption } from '@/components/ui/pickOption';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import { teammatesQuery } from '@/features/account/queries';
import { formatPhoneNumber } from '@/lib/phoneNumbers';
import { formatCount } from '@/lib/text';

import { cacheMember } from './queries';

interface DeactivateButtonProps {
  member: MemberResponse;
  onDeactivated(): void;
}

export function DeactivateButton({ member, onDeactivated }: DeactivateButtonProps) {
  const queryClient = useQueryClient();
  const teammates = useQuery(teammatesQuery).data;
  const deactivation = useMutation({
    mutationFn: (successorId: string) =>
      deactivateMember({ path: { user_id: member.id }, body: { successorId } }),
    onSuccess(savedMember) {
      onDeactivated();
      cacheMember(queryClient, savedMember);
      showToast(`${member.name} deactivated`);
    },
  });
  if (!teammates) return null;

  const candidates = teammates.filter(({ id, isActive }) => isActive && id !== member.id);
  if (!candidates.some(({ role }) => role === 'admin')) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        A firm needs an admin. Make someone else one before you step down.
      </Text>
    );
  }

  async function confirmDeactivation() {
    const contacts = formatCount(member.contactCount, 'contact');
    const number = formatPhoneNumber(member.businessNumber ?? '');
    const successorId = await pickOption(
      `Who takes over from ${member.name}?`,
      candidates.map(({ id, name, email }) => ({ value: id, label: name, description: email })),
      null,
      `They get ${contacts}, the conversations, and all texts and calls to ${number}.`,
    );
    const successor = candidates.find(({ id }) => id === successorId);
    if (!successor) return;
    const isConfirmed = await confirmAction({
      title: `Deactivate ${member.name}?`,
      message: `They’re signed out everywhere, their automations pause and their scheduled texts are canceled. Moving ${contacts} to ${successor.name} can’t be undone.`,
      confirmLabel: 'Deactivate and reassign',
      isDestructive: true,
    });
    if (isConfirmed) deactivation.mutate(successor.id);
  }

  return (
    <Button
      label="Deactivate"
      variant="secondaryDanger"
      isBusy={deactivation.isPending}
      onPress={confirmDeactivation}
    />
  );
}
