import { useLocalSearchParams } from 'expo-router';

import { ConversationScreen } from '@/features/conversations/ConversationScreen';

export default function ConversationRoute() {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  return <ConversationScreen key={conversationId} conversationId={conversationId} />;
}
