import { useLocalSearchParams } from 'expo-router';

import { MemberScreen } from '@/features/admin/members/MemberScreens';

export default function MemberRoute() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <MemberScreen key={userId} userId={userId} />;
}
