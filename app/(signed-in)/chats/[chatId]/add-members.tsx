import { useLocalSearchParams } from 'expo-router';

import { AddMembersScreen } from '@/features/team/manage/AddMembersScreen';

export default function AddMembersRoute() {
  const { chatId } = useLocalSearchParams<{ chatId: string }>();
  return <AddMembersScreen chatId={chatId} />;
}
