import { useLocalSearchParams } from 'expo-router';

import { ScheduledMessageScreen } from '@/features/conversations/scheduling/ScheduledMessageScreen';

export default function ScheduledMessageRoute() {
  const params = useLocalSearchParams<{ conversationId: string; messageId: string }>();
  return <ScheduledMessageScreen key={params.messageId} {...params} />;
}
