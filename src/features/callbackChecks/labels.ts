import type { CallbackCheckResponse } from '@/api/generated';

export function getCheckTitle({ isCalledBack }: CallbackCheckResponse): string {
  return isCalledBack ? 'Did they confirm?' : 'Verify by phone';
}
