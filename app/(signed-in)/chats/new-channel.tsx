import { NewChatScreen } from '@/features/team/manage/NewChatScreen';

export default function NewChannelRoute() {
  return <NewChatScreen type="channel" />;
}
