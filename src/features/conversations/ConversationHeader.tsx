import type { ConversationResponse } from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { StackHeader } from '@/components/ui/headers';

import { CHANNEL_LABELS, getConversationTitle } from './labels';

export function ConversationHeader({ conversation }: { conversation: ConversationResponse }) {
  return (
    <StackHeader
      title={getConversationTitle(conversation)}
      subtitle={<StatusLabel {...CHANNEL_LABELS[conversation.channel]} />}
      hasSeparator
    />
  );
}
