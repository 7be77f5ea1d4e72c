import { useLocalSearchParams } from 'expo-router';

import { ChatScreen } from '@/features/team/chat/ChatScreen';
import { ChatLoader } from '@/features/team/ChatLoader';

export default function ChatRoute() {
  const { chatId } = useLocalSearchParams<{ chatId: string }>();
  return (
    <ChatLoader key={chatId} chatId={chatId}>
      {(chat) => <ChatScreen chat={chat} />}
    </ChatLoader>
  );
}
