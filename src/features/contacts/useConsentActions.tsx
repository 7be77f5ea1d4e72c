import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import {
  blockContact,
  optInContact,
  optOutContact,
  unblockContact,
  type ContactResponse,
} from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { confirmAction, showDialog } from '@/components/ui/dialogs';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toasts';

import { getContactName } from './contactName';
import { cacheContact } from './sync';

const reasonSchema = z.object({ reason: z.string().trim().min(1, 'Say how they agreed.') });

interface ConsentRequest {
  contact: ContactResponse;
  sendRequest(options: { path: { contact_id: string } }): Promise<ContactResponse>;
  successMessage: string;
}

export function describeUnblocking({ optedOut }: ContactResponse): string {
  const effect = 'Their calls and texts reach you again, and the conversation returns.';
  return optedOut ? `${effect} They stay opted out.` : effect;
}

export function useConsentActions() {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ contact, sendRequest }: ConsentRequest) =>
      sendRequest({ path: { contact_id: contact.id } }),
    onSuccess(contact, { successMessage }) {
      cacheContact(queryClient, contact);
      showToast(successMessage);
    },
  });

  async function optOut(contact: ContactResponse) {
    const isConfirmed = await confirmAction({
      title: 'Mark opted out?',
      message: `Use this when ${getContactName(contact)} asks you to stop texting. Scheduled texts are canceled and automations skip them. You can still call.`,
      confirmLabel: 'Opt out',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ contact, sendRequest: optOutContact, successMessage: 'Opted out' });
  }

  async function block(contact: ContactResponse) {
    const isConfirmed = await confirmAction({
      title: `Block ${getContactName(contact)}?`,
      message:
        'Their calls and texts won’t reach you, and scheduled texts are canceled. The conversation leaves your Inbox until you unblock them.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ contact, sendRequest: blockContact, successMessage: 'Blocked' });
  }

  return {
    isPending,
    optOut,
    block,
    optIn: (contact: ContactResponse) =>
      showDialog('Opt back in?', (close) => <OptInForm contact={contact} onClose={close} />),
    unblock: (contact: ContactResponse) =>
      mutate({ contact, sendRequest: unblockContact, successMessage: 'Unblocked' }),
  };
}

/** Saves from inside the sheet, so that a failure keeps the typed reason. */
function OptInForm({ contact, onClose }: { contact: ContactResponse; onClose(): void }) {
  const queryClient = useQueryClient();
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const optIn = useMutation({
    mutationFn: (body: { reason: string }) =>
      optInContact({ path: { contact_id: contact.id }, body }),
    onSuccess(updatedContact) {
      cacheContact(queryClient, updatedContact);
      onClose();
      showToast('Opted back in');
    },
    onError: (error) => form.setError('reason', { message: getErrorMessage(error) }),
  });
  return (
    <>
      <Text color="textSecondary">
        Only do this if {getContactName(contact)} has agreed to get texts again. Your reason is kept
        in their consent history.
      </Text>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Asked for text reminders at today’s review"
        maxLength={500}
        multiline
      />
      <Button
        label="Save and opt in"
        isBusy={optIn.isPending}
        onPress={form.handleSubmit((values) => optIn.mutate(values))}
      />
    </>
  );
}
