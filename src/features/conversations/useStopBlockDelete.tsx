import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import {
  stopBlockDeleteConversation,
  type ContactResponse,
  type ConversationResponse,
} from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { showDialog } from '@/components/ui/dialogs';
import { ChoiceRow, Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import { getContactName } from '@/features/contacts/contactName';
import { playHaptic } from '@/lib/haptics';

import { cacheConversation } from './cache';

export const STOP_BLOCK_DELETE_LABEL = 'Stop, block and delete';

/** Returns a function that asks for confirmation and then stops, blocks and deletes. */
export function useStopBlockDelete(): (conversation: ConversationResponse) => Promise<void> {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: ({ id, contactIds }: { id: string; contactIds: string[] }) =>
      stopBlockDeleteConversation({ path: { conversation_id: id }, body: { contactIds } }),
    onSuccess(conversation) {
      cacheConversation(queryClient, conversation);
      showToast('Stopped, blocked and deleted');
    },
  });
  return async ({ id, contacts }) => {
    const contactIds = await showDialog<string[]>(`${STOP_BLOCK_DELETE_LABEL}?`, (close) => (
      <Confirmation contacts={contacts} onClose={close} />
    ));
    if (!contactIds) return;
    playHaptic('warning');
    mutate({ id, contactIds });
  };
}

interface ConfirmationProps {
  contacts: ContactResponse[];
  onClose(contactIds?: string[]): void;
}

function Confirmation({ contacts, onClose }: ConfirmationProps) {
  const onlyContact = contacts.length === 1 ? contacts[0] : undefined;
  const [chosenIds, setChosenIds] = useState(onlyContact ? [onlyContact.id] : []);
  const toggleContact = (id: string) =>
    setChosenIds(
      chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id],
    );
  return (
    <>
      <Text color="textSecondary">
        {onlyContact ? getContactName(onlyContact) : 'Anyone you choose'} will be opted out, and
        their calls and texts won’t reach you. The conversation leaves your Inbox, and the archive
        keeps its copy.
      </Text>
      {!onlyContact && (
        <Section title="Stop and block">
          {contacts.map((contact) => (
            <ChoiceRow
              key={contact.id}
              role="checkbox"
              label={getContactName(contact)}
              isSelected={chosenIds.includes(contact.id)}
              onPress={() => toggleContact(contact.id)}
            />
          ))}
        </Section>
      )}
      <Button
        label={STOP_BLOCK_DELETE_LABEL}
        variant="danger"
        disabled={chosenIds.length === 0}
        onPress={() => onClose(chosenIds)}
      />
      <Button label="Cancel" variant="secondary" onPress={() => onClose()} />
    </>
  );
}
