import { useQuery } from '@tanstack/react-query';

import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';

import { MemberForm } from './MemberForm';
import { createMemberQuery } from './queries';

export function NewMemberScreen() {
  return <MemberForm />;
}

export function MemberScreen({ userId }: { userId: string }) {
  const memberQuery = useQuery(createMemberQuery(userId));
  if (memberQuery.data) return <MemberForm member={memberQuery.data} />;
  return (
    <ScrollScreen header={<StackHeader title="Member" />}>
      <QueryPlaceholder query={memberQuery} />
    </ScrollScreen>
  );
}
