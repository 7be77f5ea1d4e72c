import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';

import type { StatusProps } from '@/components/ui/Badge';
import { outboxStore } from '@/sync/outbox';

import { teamMessageKind, type TeamMessagePayload } from './outbox';

const FAILED_STATUS: StatusProps = { icon: CircleAlert, color: 'accentDanger', label: 'Not sent' };
const QUEUED_STATUS: StatusProps = { icon: Hourglass, label: 'Waiting to send' };

/** Returns the state of the outbox entries whose payload has `id` in `field`, if there are any. */
export function useUnsentStatus(field: 'chatId' | 'parentId', id: string): StatusProps | null {
  return outboxStore.useState((allEntries) => {
    const entries = allEntries.filter(
      ({ kind, payload }) =>
        kind === teamMessageKind.name && (payload as TeamMessagePayload)[field] === id,
    );
    if (entries.length === 0) return null;
    return entries.some(({ errorMessage }) => errorMessage) ? FAILED_STATUS : QUEUED_STATUS;
  });
}
