import { useLocalSearchParams } from 'expo-router';

import { ThreadScreen } from '@/features/team/chat/ThreadScreen';
import { ChatLoader } from '@/features/team/ChatLoader';

export default function ThreadRoute() {
  const { chatId, messageId } = useLocalSearchParams<{ chatId: string; messageId: string }>();
  return (
    <ChatLoader key={messageId} chatId={chatId}>
      {(chat) => <ThreadScreen chat={chat} rootId={messageId} />}
    </ChatLoader>
  );
}
