import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TeammateResponse } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { teammatesQuery, useCurrentUserId } from '@/features/account/queries';
import { formatPhoneNumber } from '@/lib/phoneNumbers';

export function MembersScreen() {
  const insets = useSafeAreaInsets();
  const membersQuery = useQuery(teammatesQuery);
  const actions = (
    <IconButton
      icon={Plus}
      label="Add member"
      variant="primary"
      onPress={() => router.push('/admin/members/new')}
    />
  );
  return (
    <Screen header={<StackHeader title="Members" actions={actions} />}>
      <QueryContent query={membersQuery}>
        {(members) => (
          <FlatList
            data={[...members].sort(
              (first, second) => Number(second.isActive) - Number(first.isActive),
            )}
            renderItem={({ item }) => <MemberRow member={item} />}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function MemberRow({ member }: { member: TeammateResponse }) {
  const isCurrentUser = member.id === useCurrentUserId();
  const footer = member.businessNumber ? (
    <>
      <Text variant="caption" font="mono" color="textSecondary">
        {formatPhoneNumber(member.businessNumber)}
      </Text>
      {member.role === 'admin' && <Badge icon={ShieldCheck} label="Admin" color="accentInfo" />}
    </>
  ) : (
    <Badge icon={UserX} label="Deactivated" />
  );
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={isCurrentUser ? `${member.name} (you)` : member.name}
      description={member.email}
      footer={footer}
      onPress={() =>
        router.push({ pathname: '/admin/members/[userId]', params: { userId: member.id } })
      }
    />
  );
}
