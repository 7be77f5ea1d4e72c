import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';

import { ScrollScreen } from '@/components/common/Screen';
import { Badge, StatusLabel } from '@/components/ui/Badge';
import { StackHeader } from '@/components/ui/headers';
import { Section, SectionRow } from '@/components/ui/Section';
import { currentTeamQuery, teammatesQuery } from '@/features/account/queries';
import { summarizeHours } from '@/features/businessHours/hours';
import { ComplianceSection } from '@/features/compliance/ComplianceSection';
import { getCrmConnectionStatus } from '@/features/crm/connectionStatus';
import { crmSettingsQuery } from '@/features/crm/queries';
import { templatesQuery } from '@/features/templates/queries';

import { ArchiveAlert } from './archive/ArchiveAlert';
import { getArchiverStatus } from './archive/archiverStatus';
import { archiveHealthQuery } from './archive/queries';
import { DefaultRegionRow } from './DefaultRegionRow';

export function AdminScreen() {
  const team = useQuery(currentTeamQuery).data;
  const subtitle = team && <StatusLabel label={team.name} />;
  return (
    <ScrollScreen header={<StackHeader title="Admin Settings" subtitle={subtitle} />}>
      <ArchiveAlert />
      <TeamSection />
      <ComplianceSection />
      <Section title="Calls">
        <SectionRow
          icon={Sparkles}
          label="Receptionist"
          onPress={() => router.push('/admin/receptionist')}
        />
        <DefaultRegionRow />
      </Section>
      <ConnectionsSection />
    </ScrollScreen>
  );
}

function TeamSection() {
  const team = useQuery(currentTeamQuery).data;
  const members = useQuery(teammatesQuery).data?.filter(({ isActive }) => isActive);
  const templates = useQuery(templatesQuery).data?.filter(({ scope }) => scope === 'team');
  return (
    <Section title="Team">
      <SectionRow
        icon={Users}
        label="Members"
        value={members?.length.toLocaleString('en-US')}
        onPress={() => router.push('/admin/members')}
      />
      <SectionRow
        icon={Clock}
        label="Team hours"
        value={team && summarizeHours(team.businessHours)}
        onPress={() => router.push('/admin/hours')}
      />
      <SectionRow
        icon={FileText}
        label="Team templates"
        value={templates?.length.toLocaleString('en-US')}
        onPress={() => router.push('/templates?scope=team')}
      />
    </Section>
  );
}

function ConnectionsSection() {
  const health = useQuery(archiveHealthQuery).data;
  const crm = useQuery(crmSettingsQuery).data;
  return (
    <Section title="Connections">
      <SectionRow
        icon={Database}
        label="CRM"
        value={crm && <Badge {...getCrmConnectionStatus(crm.connection)} />}
        onPress={() => router.push('/admin/crm')}
      />
      <SectionRow
        icon={Archive}
        label="Archiver"
        value={health && <Badge {...getArchiverStatus(health)} />}
        onPress={() => router.push('/admin/archive')}
      />
    </Section>
  );
}
