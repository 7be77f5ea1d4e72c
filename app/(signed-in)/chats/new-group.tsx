import { NewChatScreen } from '@/features/team/manage/NewChatScreen';

export default function NewGroupRoute() {
  return <NewChatScreen type="group" />;
}
