import { useLocalSearchParams } from 'expo-router';

import { ChatLoader } from '@/features/team/ChatLoader';
import { AddMembersScreen } from '@/features/team/manage/AddMembersScreen';

export default function AddMembersRoute() {
  const { chatId } = useLocalSearchParams<{ chatId: string }>();
  return <ChatLoader chatId={chatId}>{(chat) => <AddMembersScreen chat={chat} />}</ChatLoader>;
}
