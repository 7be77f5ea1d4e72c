import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';
import { EmptyState } from '@/components/ui/placeholders';
import { currentUserQuery } from '@/features/account/queries';

/** Closes every admin screen as soon as the user stops being an admin. */
export function AdminLayout() {
  const userQuery = useQuery(currentUserQuery);
  if (userQuery.data?.role === 'admin') return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Screen header={<StackHeader title="Admin Settings" />}>
      <QueryContent query={userQuery}>
        {() => (
          <EmptyState
            icon={ShieldCheck}
            title="For admins only"
            description="Ask an admin at your firm if you need something changed."
          />
        )}
      </QueryContent>
    </Screen>
  );
}
