import { useMutation, useQueryClient } from '@tanstack/react-query';

import { blockContact, optOutContact, unblockContact, type ContactResponse } from '@/api/generated';
import { confirmAction } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toasts';

import { getContactName } from './contactName';
import { promptOptIn } from './promptOptIn';
import { cacheContact } from './sync';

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

  async function confirmOptOut(contact: ContactResponse) {
    const isConfirmed = await confirmAction({
      title: 'Mark opted out?',
      message: `Use this when ${getContactName(contact)} asks you to stop texting. Scheduled texts are canceled and automations skip them. You can still call.`,
      confirmLabel: 'Opt out',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ contact, sendRequest: optOutContact, successMessage: 'Opted out' });
  }

  async function confirmBlocking(contact: ContactResponse) {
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
    confirmOptOut,
    confirmBlocking,
    confirmOptIn: (contact: ContactResponse) => promptOptIn(queryClient, contact),
    removeBlock: (contact: ContactResponse) =>
      mutate({ contact, sendRequest: unblockContact, successMessage: 'Unblocked' }),
  };
}
