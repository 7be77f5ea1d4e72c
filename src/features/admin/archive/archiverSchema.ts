import { z } from 'zod';

import type { ArchiverSettings } from '@/api/generated';
import { emailAddressSchema } from '@/features/account/schemas';

function createIntegerSchema(min: number, max: number) {
  const message = `Enter a number from ${min} to ${max}.`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}

export const archiverSchema = z.object({
  host: z
    .string()
    .trim()
    .regex(/^[\w.:-]+$/, 'Enter a host name such as journal.example.com.'),
  port: createIntegerSchema(1, 65535),
  security: z.enum(['starttls', 'tls']),
  username: z.string().trim(),
  password: z.string(),
  journalAddress: emailAddressSchema,
  fromAddress: emailAddressSchema,
  maxMessageMegabytes: createIntegerSchema(1, 150),
});

export function getArchiverFormValues(
  connection: ArchiverSettings | null,
): z.input<typeof archiverSchema> {
  return {
    host: connection?.host ?? '',
    port: String(connection?.port ?? 587),
    security: connection?.security ?? 'starttls',
    username: connection?.username ?? '',
    password: '',
    journalAddress: connection?.journalAddress ?? '',
    fromAddress: connection?.fromAddress ?? '',
    maxMessageMegabytes: String(connection?.maxMessageMegabytes ?? 20),
  };
}
