import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';

import { ScrollScreen } from '@/components/common/Screen';
import { Badge } from '@/components/ui/Badge';
import { StackHeader } from '@/components/ui/headers';
import { Section, SectionRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PRESENCE_STATUSES } from '@/features/account/presence';
import { currentUserQuery } from '@/features/account/queries';
import { SignOutSection } from '@/features/account/SignOutSection';
import { usePresencePicker } from '@/features/account/usePresencePicker';
import { OwnHoursRow } from '@/features/businessHours/OwnHoursRow';
import { calendarConnectionQuery } from '@/features/calendar/queries';
import { contactCountQuery } from '@/features/contacts/queries';
import { NotificationsRow } from '@/features/notifications/NotificationsRow';
import { formatPhoneNumber } from '@/lib/phoneNumbers';

import { DisplaySection } from './DisplaySection';
import { SecuritySection } from './SecuritySection';

export function SettingsScreen() {
  return (
    <ScrollScreen header={<StackHeader title="Settings" />}>
      <AccountSection />
      <ClientsSection />
      <DisplaySection />
      <SecuritySection />
      <SignOutSection />
      <Text variant="caption" color="textSecondary" align="center">
        Ledgerline {Constants.expoConfig?.version}
      </Text>
    </ScrollScreen>
  );
}

function AccountSection() {
  const user = useQuery(currentUserQuery).data;
  const pickPresence = usePresencePicker();
  return (
    <Section title="You">
      <SectionRow
        icon={User}
        label="Profile"
        value={user?.name}
        onPress={() => router.push('/settings/profile')}
      />
      <SectionRow
        icon={CircleDot}
        label="Status"
        value={user && <Badge {...PRESENCE_STATUSES[user.presence]} />}
        onPress={pickPresence}
      />
      <SectionRow
        icon={Smartphone}
        label="Cell number"
        value={user && (user.cellNumber ? formatPhoneNumber(user.cellNumber) : 'Not set')}
        onPress={() => router.push('/settings/cell-number')}
      />
      <OwnHoursRow />
      <NotificationsRow />
    </Section>
  );
}

function ClientsSection() {
  const blockedCount = useQuery(contactCountQuery).data?.blockedCount;
  const user = useQuery(currentUserQuery).data;
  const calendar = useQuery(calendarConnectionQuery).data;
  return (
    <Section title="Clients and meetings">
      <SectionRow
        icon={CalendarPlus}
        label="Meeting link"
        value={user && (user.bookingLink ? 'Added' : 'Not set')}
        onPress={() => router.push('/settings/booking-link')}
      />
      <SectionRow
        icon={Calendar}
        label="Calendar"
        value={calendar && (calendar.connection ? 'Connected' : 'Not connected')}
        onPress={() => router.push('/settings/calendar')}
      />
      <SectionRow
        icon={Ban}
        label="Blocked contacts"
        value={blockedCount?.toLocaleString('en-US')}
        onPress={() => router.push('/contacts/blocked')}
      />
    </Section>
  );
}
