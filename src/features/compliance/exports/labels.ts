import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';

import type { ExportResponse, ExportStatus } from '@/api/generated';
import type { StatusProps } from '@/components/ui/Badge';
import { getContactName } from '@/features/contacts/contactName';

export const EXPORT_STATUSES: Record<ExportStatus, StatusProps> = {
  building: { label: 'Preparing', icon: Hourglass, color: 'accentInfo' },
  ready: { label: 'Ready', icon: CircleCheck, color: 'accentSuccess' },
  failed: { label: 'Failed', icon: CircleAlert, color: 'accentDanger' },
  expired: { label: 'Expired', icon: TimerOff },
};

export function formatClient({ clientName, clientPhone }: ExportResponse): string {
  return clientPhone ? getContactName({ name: clientName, phone: clientPhone }) : 'All clients';
}

export function formatDateRange({ startDate, endDate }: ExportResponse): string {
  return [startDate, endDate].map((date) => format(parseISO(date), 'MMM d, yyyy')).join(' – ');
}
