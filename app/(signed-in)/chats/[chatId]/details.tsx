import { useLocalSearchParams } from 'expo-router';

import { ChatLoader } from '@/features/team/ChatLoader';
import { ChatDetailsScreen } from '@/features/team/manage/ChatDetailsScreen';

export default function ChatDetailsRoute() {
  const { chatId } = useLocalSearchParams<{ chatId: string }>();
  return <ChatLoader chatId={chatId}>{(chat) => <ChatDetailsScreen chat={chat} />}</ChatLoader>;
}
