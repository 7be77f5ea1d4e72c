import { useLocalSearchParams } from 'expo-router';

import { CallDetailScreen } from '@/features/calls/detail/CallDetailScreen';

export default function CallDetailRoute() {
  const { callId } = useLocalSearchParams<{ callId: string }>();
  return <CallDetailScreen key={callId} callId={callId} />;
}
