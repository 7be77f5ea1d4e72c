import { queryOptions } from '@tanstack/react-query';

import { getCurrentTeam, getCurrentUser, listTeammates } from '@/api/generated';
import { fetchAllPages } from '@/sync/pagedQuery';
import { useSessionStore } from '@/sync/session';

export const currentUserQuery = queryOptions({
  queryKey: ['currentUser'],
  queryFn: ({ signal }) => getCurrentUser({ signal }),
});

export const currentTeamQuery = queryOptions({
  queryKey: ['currentTeam'],
  queryFn: ({ signal }) => getCurrentTeam({ signal }),
});

/** Everyone in the firm, including the user and deactivated members. */
export const teammatesQuery = queryOptions({
  queryKey: ['teammates'],
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) => listTeammates({ query: { cursor, limit: 200 }, signal })),
});

export function useCurrentUserId(): string | undefined {
  return useSessionStore((state) => state.session?.userId);
}
