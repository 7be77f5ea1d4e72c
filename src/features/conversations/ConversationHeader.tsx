import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';

import type { ConversationResponse } from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { InlineButton } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { CallButton } from '@/features/calls/CallButton';
import { ContactDetailsButton } from '@/features/contacts/ContactDetailsButton';
import { getEditContactHref } from '@/features/contacts/navigation';
import { CrmBadge } from '@/features/crm/CrmBadge';

import { CHANNEL_LABELS, getConversationTitle } from './labels';

export function ConversationHeader({ conversation }: { conversation: ConversationResponse }) {
  const { contacts } = conversation;
  const client = contacts.length === 1 ? contacts[0] : undefined;
  return (
    <StackHeader
      title={getConversationTitle(conversation)}
      subtitle={
        <>
          <StatusLabel {...CHANNEL_LABELS[conversation.channel]} />
          {contacts.length > 2 && <StatusLabel icon={Users} label={`${contacts.length} people`} />}
          <CrmBadge contacts={contacts} />
          {client && !client.name && (
            <InlineButton
              label="Add name"
              onPress={() => router.push(getEditContactHref(client.id))}
            />
          )}
        </>
      }
      actions={
        <>
          {client && <CallButton party={client} />}
          <ContactDetailsButton contacts={contacts} />
        </>
      }
      hasSeparator
    />
  );
}
