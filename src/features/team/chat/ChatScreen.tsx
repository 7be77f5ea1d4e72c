import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChatResponse } from '@/api/generated';
import { Screen } from '@/components/common/Screen';
import { StatusLabel } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { StackHeader } from '@/components/ui/headers';
import { CallButton } from '@/features/calls/CallButton';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme/tokens';

import { findDirectTeammate, getChatTitle, getShortName, useDirectory } from '../directory';
import { getThreadHref } from '../navigation';
import { createTimelineQuery } from '../queries';
import { TeammateStatus } from '../TeammateStatus';
import { InternalBadge } from './InternalBadge';
import { useHasNewReplies, useReadMarker } from './readState';
import { TeamConversation } from './TeamConversation';

export function ChatScreen({ chat }: { chat: ChatResponse }) {
  const messagesQuery = useInfiniteQuery(createTimelineQuery(chat.id, null));
  const [seenSequence] = useState(chat.unreadCount > 0 ? chat.readSequence : chat.lastSequence);
  useReadMarker(chat, messagesQuery.data !== undefined);
  return (
    <Screen header={<ChatHeader chat={chat} />}>
      <TeamConversation
        chat={chat}
        rootId={null}
        query={messagesQuery}
        messages={messagesQuery.data ?? []}
        seenSequence={seenSequence}
        notice={<NewReplyNotice chat={chat} seenSequence={seenSequence} />}
      />
    </Screen>
  );
}

function ChatHeader({ chat }: { chat: ChatResponse }) {
  const directory = useDirectory();
  const teammate = findDirectTeammate(directory, chat);
  const openDetails = () =>
    router.push({ pathname: '/chats/[chatId]/details', params: { chatId: chat.id } });
  return (
    <StackHeader
      title={getChatTitle(directory, chat)}
      subtitle={
        <>
          <InternalBadge />
          {teammate ? (
            <TeammateStatus teammate={teammate} />
          ) : (
            <StatusLabel icon={Users} label={formatCount(chat.memberIds.length, 'member')} />
          )}
        </>
      }
      actions={
        <>
          {teammate?.isActive && (
            <CallButton party={{ teammateId: teammate.id, name: teammate.name }} />
          )}
          <IconButton icon={Info} label="Chat details" onPress={openDetails} />
        </>
      }
      hasSeparator
    />
  );
}

/** Leads to the latest message when it is a reply, whose root can be far up in the history. */
function NewReplyNotice({ chat, seenSequence }: { chat: ChatResponse; seenSequence: number }) {
  const directory = useDirectory();
  const { authorId, parentId } = chat.lastMessage ?? {};
  const isNew = useHasNewReplies(parentId ?? '', chat.lastSequence, seenSequence);
  if (!isNew || !parentId || !authorId || authorId === directory.currentUserId) return null;
  return (
    <View style={styles.notice}>
      <Chip
        icon={MessagesSquare}
        label={`${getShortName(directory, authorId)} replied in a thread`}
        onPress={() => router.push(getThreadHref(chat.id, parentId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', paddingHorizontal: spacing.md },
});
