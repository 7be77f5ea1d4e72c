import { z } from 'zod';

import type { ContactResponse } from '@/api/generated';
import { formatPhoneNumber, parsePhoneNumber } from '@/lib/phoneNumbers';

export const MAX_TEXT_LENGTH = 120;

export const contactSchema = z.object({
  name: z.string(),
  firstName: z.string(),
  phone: z
    .string()
    .refine(
      parsePhoneNumber,
      'Enter a 10-digit number, or an international number with its country code.',
    ),
  chatNetworkId: z.string(),
  birthday: z.string().nullable(),
  anniversary: z.string().nullable(),
});

export type ContactValues = z.infer<typeof contactSchema>;

export function getContactValues(contact?: ContactResponse): ContactValues {
  return {
    name: contact?.name ?? '',
    firstName: contact?.firstName ?? '',
    phone: contact ? formatPhoneNumber(contact.phone) : '',
    chatNetworkId: contact?.chatNetworkId ?? '',
    birthday: contact?.birthday ?? null,
    anniversary: contact?.anniversary ?? null,
  };
}
