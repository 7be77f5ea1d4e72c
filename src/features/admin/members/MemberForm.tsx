import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  addMember,
  updateMember,
  type MemberResponse,
  type UpdateMemberRequest,
} from '@/api/generated';
import { showFormError } from '@/components/common/forms';
import { ScrollScreen } from '@/components/common/Screen';
import { useFormExit } from '@/components/common/useFormExit';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormChoiceField } from '@/components/ui/FormChoiceField';
import { StackHeader } from '@/components/ui/headers';
import { FormTextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toasts';
import { useCurrentUserId } from '@/features/account/queries';
import { emailAddressSchema, personNameSchema } from '@/features/account/schemas';
import { formatPhoneNumber, parsePhoneNumber } from '@/lib/phoneNumbers';

import { DeactivateButton } from './DeactivateButton';
import { ForwardedNumbers } from './ForwardedNumbers';
import { cacheMember } from './queries';

const ROLE_OPTIONS = [
  { value: 'member', label: 'Member', description: 'Texts, calls and chats.' },
  { value: 'admin', label: 'Admin', description: 'Also runs settings and compliance.' },
];

const memberSchema = z.object({
  name: personNameSchema,
  email: emailAddressSchema,
  businessNumber: z.string().refine(parsePhoneNumber, 'Enter a full phone number.'),
  role: z.enum(['member', 'admin']),
});

/** Without `member`, the form adds one. */
export function MemberForm({ member }: { member?: MemberResponse }) {
  const queryClient = useQueryClient();
  const [newId] = useState(randomUUID);
  const [isDeactivated, setIsDeactivated] = useState(false);
  const form = useForm({
    resolver: zodResolver(memberSchema),
    defaultValues: {
      name: member?.name ?? '',
      email: member?.email ?? '',
      businessNumber: formatPhoneNumber(member?.businessNumber ?? ''),
      role: member?.role ?? 'member',
    },
  });
  const saving = useMutation({
    mutationFn: (body: UpdateMemberRequest) =>
      member
        ? updateMember({
            path: { user_id: member.id },
            body: { ...body, reactivate: !member.isActive },
          })
        : addMember({ body: { ...body, id: newId } }),
    onSuccess(savedMember) {
      cacheMember(queryClient, savedMember);
      showToast(member?.isActive ? 'Member saved' : `${savedMember.name} can now sign in`);
    },
    onError: (error) => showFormError(form, error),
  });
  useFormExit({ isDirty: form.formState.isDirty, isFinished: saving.isSuccess || isDeactivated });

  const pronoun = member?.id === useCurrentUserId() ? 'you' : 'them';
  const saveLabel = member?.isActive ? 'Save' : 'Reactivate';
  const saveButton = (
    <Button
      label={member ? saveLabel : 'Add to team'}
      isBusy={saving.isPending}
      onPress={form.handleSubmit((values) => saving.mutate(values))}
    />
  );
  return (
    <ScrollScreen
      header={<StackHeader title={member?.name ?? 'New member'} />}
      actions={saveButton}
    >
      {member?.isActive === false && (
        <Banner
          icon={UserX}
          color="textSecondary"
          title="Deactivated"
          description="Give them a number to bring them back. Their former clients stay with whoever took them over."
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Work email"
        hint={
          member?.isActive ? `Changing it signs ${pronoun} out.` : 'They sign in with this address.'
        }
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="businessNumber"
        label="Business number"
        hint={
          member?.isActive
            ? `If you change it, the old number still reaches ${pronoun}.`
            : 'One of the numbers that your firm has from its carrier.'
        }
        inputMode="tel"
        autoComplete="off"
      />
      <FormChoiceField control={form.control} name="role" label="Role" options={ROLE_OPTIONS} />
      {member && <ForwardedNumbers member={member} />}
      {member?.isActive && (
        <DeactivateButton member={member} onDeactivated={() => setIsDeactivated(true)} />
      )}
    </ScrollScreen>
  );
}
