import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { updateCurrentUser, type UpdateProfileRequest, type UserResponse } from '@/api/generated';
import { showFormError } from '@/components/common/forms';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { useFormExit } from '@/components/common/useFormExit';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { Section, SectionRow } from '@/components/ui/Section';
import { FormTextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toasts';
import { pickTimezone } from '@/features/account/pickTimezone';
import { currentUserQuery } from '@/features/account/queries';
import { personNameSchema } from '@/features/account/schemas';
import { formatTimezone } from '@/features/account/timezones';
import { formatPhoneNumber } from '@/lib/phoneNumbers';

const profileSchema = z.object({ name: personNameSchema, timezone: z.string() });
const HEADER = <StackHeader title="Profile" />;

export function ProfileScreen() {
  const userQuery = useQuery(currentUserQuery);
  if (userQuery.data) return <ProfileForm user={userQuery.data} />;
  return (
    <ScrollScreen header={HEADER}>
      <QueryPlaceholder query={userQuery} />
    </ScrollScreen>
  );
}

function ProfileForm({ user }: { user: UserResponse }) {
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { name: user.name, timezone: user.timezone },
  });
  const timezone = useWatch({ control: form.control, name: 'timezone' });
  const saving = useMutation({
    mutationFn: (body: UpdateProfileRequest) => updateCurrentUser({ body }),
    onSuccess(savedUser) {
      queryClient.setQueryData(currentUserQuery.queryKey, savedUser);
      showToast('Profile saved');
    },
    onError: (error) => showFormError(form, error),
  });
  useFormExit({ isDirty: form.formState.isDirty, isFinished: saving.isSuccess });

  async function changeTimezone() {
    const chosenTimezone = await pickTimezone(timezone);
    if (chosenTimezone) form.setValue('timezone', chosenTimezone, { shouldDirty: true });
  }

  const saveButton = (
    <Button
      label="Save"
      isBusy={saving.isPending}
      onPress={form.handleSubmit((values) => saving.mutate(values))}
    />
  );
  return (
    <ScrollScreen header={HEADER} actions={saveButton}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint="Teammates see it, and templates sign with it."
        autoComplete="name"
        autoCapitalize="words"
      />
      <Section footer="Your hours and automations follow this time zone.">
        <SectionRow label="Time zone" value={formatTimezone(timezone)} onPress={changeTimezone} />
      </Section>
      <Section footer="An admin can change these.">
        <SectionRow label="Email" value={user.email} />
        <SectionRow label="Business number" value={formatPhoneNumber(user.businessNumber ?? '')} />
      </Section>
    </ScrollScreen>
  );
}
