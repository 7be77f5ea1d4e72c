import { keepPreviousData } from '@tanstack/react-query';

import { listContacts } from '@/api/generated';
import { createPagedQuery, TEMPORARY_QUERY } from '@/sync/pagedQuery';

export const contactKeys = { lists: ['contactLists'] };

export function createContactListQuery(search: string) {
  return {
    ...createPagedQuery([...contactKeys.lists, { search }], (cursor, signal) =>
      listContacts({ query: { cursor, search }, signal }),
    ),
    ...(search ? { ...TEMPORARY_QUERY, placeholderData: keepPreviousData } : {}),
  };
}
