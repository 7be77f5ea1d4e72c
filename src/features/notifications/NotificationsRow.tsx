import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { Badge } from '@/components/ui/Badge';
import { SectionRow } from '@/components/ui/Section';

import { notificationPreferencesQuery, usePushPermission } from './queries';

export function NotificationsRow() {
  const isDenied = usePushPermission() === 'denied';
  const preferences = useQuery(notificationPreferencesQuery).data;
  const mutedCount = preferences?.mutedKinds.length;
  const summary = preferences && (mutedCount ? `${mutedCount} muted` : 'On');
  return (
    <SectionRow
      icon={Bell}
      label="Notifications"
      value={isDenied ? <Badge icon={BellOff} label="Off" color="accentWarning" /> : summary}
      onPress={() => router.push('/settings/notifications')}
    />
  );
}
