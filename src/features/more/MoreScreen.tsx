import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquareUser from 'lucide-react-native/icons/square-user';
import Zap from 'lucide-react-native/icons/zap';

import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { TabHeader } from '@/components/ui/headers';
import { Section, SectionRow } from '@/components/ui/Section';
import { currentUserQuery } from '@/features/account/queries';
import { SignOutSection } from '@/features/account/SignOutSection';
import { usePresencePicker } from '@/features/account/usePresencePicker';
import { ArchiveAlertBadge } from '@/features/admin/archive/ArchiveAlert';
import { automationsQuery } from '@/features/automations/queries';
import { OwnHoursRow } from '@/features/businessHours/OwnHoursRow';
import { contactCountQuery } from '@/features/contacts/queries';
import { NotificationsRow } from '@/features/notifications/NotificationsRow';
import { templatesQuery } from '@/features/templates/queries';

import { ProfileCard } from './ProfileCard';

export function MoreScreen() {
  const userQuery = useQuery(currentUserQuery);
  const pickPresence = usePresencePicker();
  return (
    <ScrollScreen header={<TabHeader title="More" />}>
      <QueryContent query={userQuery}>
        {(user) => <ProfileCard user={user} onPress={pickPresence} />}
      </QueryContent>
      <ClientsSection />
      <Section title="You">
        <OwnHoursRow />
        <NotificationsRow />
        <SectionRow icon={Settings} label="Settings" onPress={() => router.push('/settings')} />
      </Section>
      {userQuery.data?.role === 'admin' && (
        <Section title="Firm">
          <SectionRow
            icon={ShieldCheck}
            label="Admin Settings"
            value={<ArchiveAlertBadge />}
            onPress={() => router.push('/admin')}
          />
        </Section>
      )}
      <SignOutSection />
    </ScrollScreen>
  );
}

function ClientsSection() {
  const contactCount = useQuery(contactCountQuery).data?.contactCount;
  const templateCount = useQuery(templatesQuery).data?.length;
  const enabledRules = useQuery(automationsQuery).data?.filter(({ enabled }) => enabled);
  return (
    <Section title="Clients">
      <SectionRow
        icon={SquareUser}
        label="Contacts"
        value={contactCount?.toLocaleString('en-US')}
        onPress={() => router.push('/contacts')}
      />
      <SectionRow
        icon={FileText}
        label="Templates"
        value={templateCount?.toLocaleString('en-US')}
        onPress={() => router.push('/templates')}
      />
      <SectionRow
        icon={Zap}
        label="Automations"
        value={enabledRules && (enabledRules.length > 0 ? `${enabledRules.length} on` : 'Off')}
        onPress={() => router.push('/automations')}
      />
    </Section>
  );
}
