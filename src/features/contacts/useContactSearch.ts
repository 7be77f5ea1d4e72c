import { useInfiniteQuery } from '@tanstack/react-query';

import type { ContactResponse } from '@/api/generated';
import { matchesSearch } from '@/lib/text';
import { useIsOffline } from '@/sync/connection';

import { createContactListQuery } from './queries';

const PHONE_FRAGMENT = /^[\s()+.-]*\d[\d\s()+.-]*$/;

/** Searches on the server, or among the cached contacts while offline. */
export function useContactSearch(search: string) {
  const isOffline = useIsOffline();
  const query = useInfiniteQuery(createContactListQuery(isOffline ? '' : search));
  const contacts = isOffline
    ? query.data?.filter((contact) => matchesContact(contact, search))
    : query.data;
  return { query, contacts };
}

export function matchesContact({ name, phone }: ContactResponse, search: string): boolean {
  if (isPhoneFragment(search) && phone.includes(search.replace(/\D/g, ''))) return true;
  return matchesSearch(name ?? '', search);
}

export function isPhoneFragment(search: string): boolean {
  return PHONE_FRAGMENT.test(search);
}
