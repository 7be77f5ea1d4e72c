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
        You’re the only admin. Add another before you step down.
      </Text>
    );
  }

  async function confirmDeactivation() {
    const contacts = formatCount(member.contactCount, 'contact');
    const hasContacts = member.contactCount > 0;
    const number = formatPhoneNumber(member.businessNumber ?? '');
    const successorId = await pickOption(
      `Who takes over from ${member.name}?`,
      candidates.map(({ id, name, email }) => ({ value: id, label: name, description: email })),
      null,
      hasContacts
        ? `They get ${contacts}, the conversations, and all texts and calls to ${number}.`
        : `They get all texts and calls to ${number}.`,
    );
    const successor = candidates.find(({ id }) => id === successorId);
    if (!successor) return;
    const effects = `${member.name} is signed out everywhere. Their automations pause and their scheduled texts are canceled.`;
    const isConfirmed = await confirmAction({
      title: `Deactivate ${member.name}?`,
      message: hasContacts
        ? `${effects} Moving ${contacts} to ${successor.name} can’t be undone.`
        : effects,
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
