import { useQuery } from '@tanstack/react-query';

import { teammatesQuery } from '@/features/account/queries';

/** Returns a function that names a current or former member of the firm. */
export function useMemberNames(): (userId: string) => string {
  const members = useQuery(teammatesQuery).data;
  return (userId) => members?.find(({ id }) => id === userId)?.name ?? 'A member';
}
