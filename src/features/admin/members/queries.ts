import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { getMember, type MemberResponse } from '@/api/generated';
import { teammatesQuery } from '@/features/account/queries';
import { updateCachedQueries } from '@/sync/cacheUpdates';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';

/** Never reused, so that the form cannot start from a stale copy and save it back. */
export function createMemberQuery(userId: string) {
  return queryOptions({
    queryKey: ['member', userId],
    queryFn: ({ signal }) => getMember({ path: { user_id: userId }, signal }),
    ...TEMPORARY_QUERY,
    gcTime: 0,
  });
}

export function cacheMember(queryClient: QueryClient, member: MemberResponse): void {
  // Not setQueryData, which would create a missing query with the default, unlimited gcTime.
  updateCachedQueries(queryClient, createMemberQuery(member.id).queryKey, () => member);
  void queryClient.invalidateQueries({ queryKey: teammatesQuery.queryKey });
}
