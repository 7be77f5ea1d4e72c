import type { ConversationResponse } from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { StackHeader } from '@/components/ui/headers';
import { ContactDetailsButton } from '@/features/contacts/ContactDetailsButton';

import { CHANNEL_LABELS, getConversationTitle } from './labels';

export function ConversationHeader({ conversation }: { conversation: ConversationResponse }) {
  return (
    <StackHeader
      title={getConversationTitle(conversation)}
      subtitle={<StatusLabel {...CHANNEL_LABELS[conversation.channel]} />}
      actions={<ContactDetailsButton contacts={conversation.contacts} />}
      hasSeparator
    />
  );
}
