import { keepPreviousData, queryOptions, type QueryClient } from '@tanstack/react-query';

import {
  getContact,
  getContactCount,
  listConsentChanges,
  listContacts,
  type ContactResponse,
} from '@/api/generated';
import { createPagedQuery, flattenPages, TEMPORARY_QUERY, type PagedData } from '@/sync/pagedQuery';

export const contactKeys = {
  lists: ['contactLists'],
  details: ['contact'],
  consentChanges: ['consentChanges'],
};

export function createContactListQuery(search: string) {
  return {
    ...createPagedQuery([...contactKeys.lists, { search }], (cursor, signal) =>
      listContacts({ query: { cursor, search }, signal }),
    ),
    ...(search ? { ...TEMPORARY_QUERY, placeholderData: keepPreviousData } : {}),
  };
}

export const blockedContactsQuery = createPagedQuery(
  [...contactKeys.lists, { blocked: true }],
  (cursor, signal) => listContacts({ query: { cursor, blocked: true }, signal }),
);

export const contactCountQuery = queryOptions({
  queryKey: ['contactCount'],
  queryFn: ({ signal }) => getContactCount({ signal }),
});

export function createContactQuery(queryClient: QueryClient, contactId: string) {
  return queryOptions({
    queryKey: [...contactKeys.details, contactId],
    queryFn: ({ signal }) => getContact({ path: { contact_id: contactId }, signal }),
    // A list's copy opens the screen at once, also offline.
    initialData: () => findListedContact(queryClient, contactId),
    initialDataUpdatedAt: 0,
  });
}

export function createConsentChangesQuery(contactId: string) {
  return createPagedQuery([...contactKeys.consentChanges, contactId], (cursor, signal) =>
    listConsentChanges({ path: { contact_id: contactId }, query: { cursor }, signal }),
  );
}

export function findListedContact(
  queryClient: QueryClient,
  contactId: string,
): ContactResponse | undefined {
  return queryClient
    .getQueriesData<PagedData<ContactResponse>>({ queryKey: contactKeys.lists })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(({ id }) => id === contactId);
}
