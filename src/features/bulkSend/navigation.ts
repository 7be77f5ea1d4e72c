import type { Href } from 'expo-router';

/** Without `phones`, the screen starts by asking for recipients. */
export function getBulkSendHref(templateId: string, phones?: readonly string[]): Href {
  return { pathname: '/bulk-send', params: { templateId, phones: phones?.join(',') } };
}
