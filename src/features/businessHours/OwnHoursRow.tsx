import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';

import { SectionRow } from '@/components/ui/Section';
import { currentTeamQuery, currentUserQuery } from '@/features/account/queries';

import { summarizeHours } from './hours';

export function OwnHoursRow() {
  const user = useQuery(currentUserQuery).data;
  const team = useQuery(currentTeamQuery).data;
  const hours = user && (user.businessHours ?? team?.businessHours);
  return (
    <SectionRow
      icon={Clock}
      label="Business hours"
      value={hours && summarizeHours(hours)}
      onPress={() => router.push('/settings/hours')}
    />
  );
}
