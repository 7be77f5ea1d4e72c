import { useQuery } from '@tanstack/react-query';

import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';

import { MemberForm } from './MemberForm';
import { createMemberQuery } from './queries';

export function NewMemberScreen() {
  return (
    <ScrollScreen header={<StackHeader title="New member" />}>
      <MemberForm />
    </ScrollScreen>
  );
}

export function MemberScreen({ userId }: { userId: string }) {
  const memberQuery = useQuery(createMemberQuery(userId));
  return (
    <ScrollScreen header={<StackHeader title={memberQuery.data?.name ?? 'Member'} />}>
      <QueryContent query={memberQuery}>{(member) => <MemberForm member={member} />}</QueryContent>
    </ScrollScreen>
  );
}
