import type { Href } from 'expo-router';

export const MAX_RECIPIENT_COUNT = 25;
export const RECIPIENT_LIMIT_MESSAGE = `A template can go to up to ${MAX_RECIPIENT_COUNT} people at once.`;

/** Without `phones`, the screen starts by asking for recipients. */
export function getBulkSendHref(templateId: string, phones?: readonly string[]): Href {
  return { pathname: '/bulk-send', params: { templateId, phones: phones?.join(',') } };
}
