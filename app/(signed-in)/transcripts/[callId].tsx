import { useLocalSearchParams } from 'expo-router';

import { TranscriptScreen } from '@/features/search/TranscriptScreen';

export default function TranscriptRoute() {
  const { callId, lineIndex } = useLocalSearchParams<{ callId: string; lineIndex: string }>();
  return <TranscriptScreen key={callId} callId={callId} lineIndex={Number(lineIndex)} />;
}
