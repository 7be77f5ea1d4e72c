import { useQuery, useQueryClient } from '@tanstack/react-query';

import { SkeletonBubbles } from '@/components/common/messages/SkeletonBubbles';
import { ThreadLayout } from '@/components/common/messages/ThreadLayout';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';
import { CallbackBanner } from '@/features/callbackChecks/CallbackBanner';

import { ClientComposer } from './composer/ClientComposer';
import { ConversationHeader } from './ConversationHeader';
import { ConversationTimeline } from './history/ConversationTimeline';
import { createConversationQuery } from './queries';

export function ConversationScreen({ conversationId }: { conversationId: string }) {
  const conversationQuery = useQuery(createConversationQuery(useQueryClient(), conversationId));
  const conversation = conversationQuery.data;
  if (!conversation) {
    return (
      <Screen header={<StackHeader title="Conversation" hasSeparator />}>
        <QueryPlaceholder query={conversationQuery} skeleton={<SkeletonBubbles hasBottomInset />} />
      </Screen>
    );
  }
  return (
    <Screen header={<ConversationHeader conversation={conversation} />}>
      <ThreadLayout timeline={<ConversationTimeline conversation={conversation} />}>
        <CallbackBanner conversationId={conversation.id} />
        <ClientComposer conversation={conversation} />
      </ThreadLayout>
    </Screen>
  );
}
