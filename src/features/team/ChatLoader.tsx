import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import type { ChatResponse } from '@/api/generated';
import { SkeletonBubbles } from '@/components/common/messages/SkeletonBubbles';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';
import { EmptyState } from '@/components/ui/placeholders';

import { createChatQuery } from './queries';

interface ChatLoaderProps {
  chatId: string;
  children(chat: ChatResponse): ReactNode;
}

/** Renders `children` for as long as the user is a member of the chat. */
export function ChatLoader({ chatId, children }: ChatLoaderProps) {
  const chatQuery = useQuery(createChatQuery(chatId));
  if (chatQuery.data) return children(chatQuery.data);
  return (
    <Screen header={<StackHeader title="Team chat" hasSeparator />}>
      {chatQuery.data === null && !chatQuery.isFetching ? (
        <EmptyState
          icon={Lock}
          title="You’re not in this chat"
          description="A member can add you."
          action={{ label: 'Go to Team', onPress: () => router.dismissTo('/team') }}
        />
      ) : (
        <QueryPlaceholder query={chatQuery} skeleton={<SkeletonBubbles hasBottomInset />} />
      )}
    </Screen>
  );
}
