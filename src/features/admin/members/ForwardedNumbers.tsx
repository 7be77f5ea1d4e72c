import { useMutation, useQueryClient } from '@tanstack/react-query';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';

import { releaseForwardedNumber, type MemberResponse } from '@/api/generated';
import { confirmAction } from '@/components/ui/dialogs';
import { Section, SectionRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatPhoneNumber } from '@/lib/phoneNumbers';

import { cacheMember } from './queries';

export function ForwardedNumbers({ member }: { member: MemberResponse }) {
  const queryClient = useQueryClient();
  const release = useMutation({
    mutationFn: (phone: string) => releaseForwardedNumber({ path: { user_id: member.id, phone } }),
    onSuccess: (savedMember) => cacheMember(queryClient, savedMember),
  });

  async function confirmRelease(phone: string) {
    const isConfirmed = await confirmAction({
      title: 'Stop forwarding this number?',
      message: `Texts and calls to ${formatPhoneNumber(phone)} will reach no one, and won’t be archived.`,
      confirmLabel: 'Stop forwarding',
      isDestructive: true,
    });
    if (isConfirmed) release.mutate(phone);
  }

  if (member.forwardedNumbers.length === 0) return null;
  return (
    <Section title="Forwarded numbers" footer="Replies go out from the business number above.">
      {member.forwardedNumbers.map((phone) => (
        <SectionRow
          key={phone}
          icon={PhoneForwarded}
          label={formatPhoneNumber(phone)}
          value={
            <Text variant="secondary" font="medium" color="accentDanger">
              Remove
            </Text>
          }
          hasChevron={false}
          disabled={release.isPending}
          onPress={() => confirmRelease(phone)}
        />
      ))}
    </Section>
  );
}
