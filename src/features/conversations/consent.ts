import type { ContactResponse } from '@/api/generated';

export function canBeMessaged({ optedOut, blocked }: ContactResponse): boolean {
  return !optedOut && !blocked;
}
