import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { ContactResponse } from '@/api/generated';
import { showFormError } from '@/components/common/forms';
import { ScrollScreen } from '@/components/common/Screen';
import { useFormExit } from '@/components/common/useFormExit';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/TextField';

import { ContactDateField } from './ContactDateField';
import {
  contactSchema,
  getContactValues,
  MAX_TEXT_LENGTH,
  type ContactValues,
} from './contactSchema';
import { cacheContact } from './sync';
import { useFirstNameReset } from './useFirstNameReset';

interface ContactFormProps {
  header: ReactNode;
  /** Undefined for a new contact. */
  contact?: ContactResponse;
  initialValues?: Partial<ContactValues>;
  saveContact(values: ContactValues): Promise<ContactResponse>;
  onSaved(contact: ContactResponse): void;
}

export function ContactForm({
  header,
  contact,
  initialValues,
  saveContact,
  onSaved,
}: ContactFormProps) {
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: { ...getContactValues(contact), ...initialValues },
  });
  useFirstNameReset(form);
  const saving = useMutation({
    mutationFn: saveContact,
    onSuccess: (savedContact) => cacheContact(queryClient, savedContact),
    onError: (error) => showFormError(form, error),
  });
  useFormExit({
    isDirty: form.formState.isDirty,
    isFinished: saving.isSuccess,
    leaveScreen: () => saving.data && onSaved(saving.data),
  });

  const lockHint = contact && getLockHint(contact);
  const isChatNetworkIdLocked = Boolean(lockHint && contact?.chatNetworkId);
  const textProps = { control: form.control, maxLength: MAX_TEXT_LENGTH, autoCorrect: false };
  const saveButton = (
    <Button
      label="Save"
      isBusy={saving.isPending}
      onPress={form.handleSubmit((values) => saving.mutate(values))}
    />
  );
  return (
    <ScrollScreen header={header} actions={saveButton}>
      <FormTextField {...textProps} name="name" label="Full name" autoCapitalize="words" />
      <FormTextField
        {...textProps}
        name="firstName"
        label="First name"
        hint="How templates greet them. Leave it empty to take it from the full name."
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Mobile number"
        hint={lockHint}
        readOnly={Boolean(lockHint)}
        inputMode="tel"
        maxLength={40}
      />
      <ContactDateField control={form.control} name="birthday" label="Birthday" />
      <ContactDateField control={form.control} name="anniversary" label="Anniversary" />
      <FormTextField
        {...textProps}
        name="chatNetworkId"
        label="Chat network ID"
        hint={isChatNetworkIdLocked ? lockHint : 'Needed only to message them on the chat network.'}
        readOnly={isChatNetworkIdLocked}
        autoCapitalize="none"
      />
    </ScrollScreen>
  );
}

function getLockHint({ blocked, optedOut }: ContactResponse): string | undefined {
  if (!blocked && !optedOut) return undefined;
  return `This can’t change while the contact is ${blocked ? 'blocked' : 'opted out'}.`;
}
