import { useLocalSearchParams } from 'expo-router';

import { ReviewScreen } from '@/features/compliance/review/ReviewScreen';

export default function ReviewRoute() {
  const { flaggedMessageId } = useLocalSearchParams<{ flaggedMessageId: string }>();
  return <ReviewScreen key={flaggedMessageId} flaggedMessageId={flaggedMessageId} />;
}
