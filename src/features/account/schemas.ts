import { z } from 'zod';

export const personNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(120, 'Use at most 120 characters.');

export const emailAddressSchema = z.string().trim().pipe(z.email('Enter an email address.'));
