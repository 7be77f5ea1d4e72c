import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';

import type { ChatMessageResponse, MessageMatch, TranscriptMatch } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getCallTitle } from '@/features/calls/labels';
import { ConversationAvatar } from '@/features/conversations/ConversationAvatar';
import { getConversationTitle } from '@/features/conversations/labels';
import { getChatTitle, getTeammateName, useDirectory } from '@/features/team/directory';
import { chatsQuery } from '@/features/team/queries';
import { formatListTime } from '@/lib/dates';

import { buildExcerpt } from './excerpts';

interface ResultProps<Match> {
  match: Match;
  search: string;
}

export function TextResult({ match, search }: ResultProps<MessageMatch>) {
  const { id, conversation, direction, body, occurredAt } = match;
  const params = { conversationId: conversation.id, highlightedId: id };
  return (
    <ListRow
      leading={<ConversationAvatar contacts={conversation.contacts} />}
      title={getConversationTitle(conversation)}
      timestamp={formatListTime(occurredAt)}
      footer={
        <ExcerptText prefix={direction === 'out' ? 'You: ' : ''} text={body} search={search} />
      }
      onPress={() => router.push({ pathname: '/conversations/[conversationId]', params })}
    />
  );
}

export function ChatMessageResult({ match, search }: ResultProps<ChatMessageResponse>) {
  const directory = useDirectory();
  const chat = useQuery(chatsQuery).data?.find(({ id }) => id === match.chatId);
  const authorName = getTeammateName(directory, match.authorId);

  function openMessage() {
    const params = { chatId: match.chatId, highlightedId: match.id };
    if (!match.parentId) return router.push({ pathname: '/chats/[chatId]', params });
    router.push({
      pathname: '/chats/[chatId]/threads/[messageId]',
      params: { ...params, messageId: match.parentId },
    });
  }

  return (
    <ListRow
      leading={<Avatar name={authorName} />}
      title={chat?.name ? `${authorName} in ${getChatTitle(directory, chat)}` : authorName}
      timestamp={formatListTime(match.createdAt)}
      footer={<ExcerptText text={match.body} search={search} />}
      onPress={openMessage}
    />
  );
}

export function TranscriptResult({ match, search }: ResultProps<TranscriptMatch>) {
  const params = { callId: match.id, lineIndex: match.lineIndex };
  return (
    <ListRow
      leading={<Avatar icon={Phone} />}
      title={getCallTitle(match.call)}
      timestamp={formatListTime(match.call.startedAt)}
      footer={<ExcerptText text={match.text} search={search} />}
      onPress={() => router.push({ pathname: '/transcripts/[callId]', params })}
    />
  );
}

function ExcerptText({ prefix, text, search }: { prefix?: string; text: string; search: string }) {
  const { before, match, after } = buildExcerpt(text, search);
  return (
    <Text variant="secondary" color="textSecondary" numberOfLines={2} style={{ flex: 1 }}>
      {prefix}
      {before}
      <Text variant="secondary" font="semibold">
        {match}
      </Text>
      {after}
    </Text>
  );
}
