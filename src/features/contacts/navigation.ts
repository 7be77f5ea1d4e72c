import type { Href } from 'expo-router';

export function getContactHref(contactId: string): Href {
  return { pathname: '/contacts/[contactId]', params: { contactId } };
}

export function getEditContactHref(contactId: string): Href {
  return { pathname: '/contacts/[contactId]/edit', params: { contactId } };
}
