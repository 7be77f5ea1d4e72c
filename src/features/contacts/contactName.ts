import type { ContactResponse } from '@/api/generated';
import { formatPhoneNumber } from '@/lib/phoneNumbers';

export function getContactName(contact: Pick<ContactResponse, 'name' | 'phone'>): string {
  return contact.name ?? formatPhoneNumber(contact.phone);
}
