import { useQuery } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';

import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { TabHeader } from '@/components/ui/headers';
import { Section, SectionRow } from '@/components/ui/Section';
import { currentUserQuery } from '@/features/account/queries';
import { useSignOut } from '@/features/account/useSignOut';

import { ProfileCard } from './ProfileCard';

export function MoreScreen() {
  const userQuery = useQuery(currentUserQuery);
  const signOut = useSignOut();
  return (
    <ScrollScreen header={<TabHeader title="More" />}>
      <QueryContent query={userQuery}>{(user) => <ProfileCard user={user} />}</QueryContent>
      <Section>
        <SectionRow
          icon={LogOut}
          label="Sign out"
          color="accentDanger"
          hasChevron={false}
          disabled={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      </Section>
    </ScrollScreen>
  );
}
