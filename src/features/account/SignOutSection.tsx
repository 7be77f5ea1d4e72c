import LogOut from 'lucide-react-native/icons/log-out';

import { Section, SectionRow } from '@/components/ui/Section';

import { useSignOut } from './useSignOut';

export function SignOutSection() {
  const signOut = useSignOut();
  return (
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
  );
}
