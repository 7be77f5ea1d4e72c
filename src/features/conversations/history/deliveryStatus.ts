import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';

import type { MessageResponse, StatusReason } from '@/api/generated';
import type { StatusProps } from '@/components/ui/Badge';
import { formatDayAndTime } from '@/lib/dates';

type Delivery = Pick<MessageResponse, 'status' | 'statusReason'>;

export const STATUS_EXPLANATIONS: Record<StatusReason, string | null> = {
  carrier_rejected: 'The carrier didn’t deliver it.',
  gateway_unavailable: 'Texting was unavailable.',
  not_connected: 'Not connected. Ask your administrator.',
  unconfirmed: 'The client may already have it.',
  opted_out: 'The contact had opted out.',
  canceled_by_advisor: null,
  client_replied: 'The client replied first.',
  window_closed: 'The 24-hour window had closed.',
};

export function getScheduledStatus(scheduledFor: string): StatusProps {
  return {
    icon: Clock,
    color: 'accentWarning',
    label: `Scheduled ${formatDayAndTime(scheduledFor)}`,
  };
}

/** Returns null for a message that is received or still scheduled. */
export function getDeliveryStatus({ status, statusReason }: Delivery): StatusProps | null {
  switch (status) {
    case 'queued':
      return { icon: Hourglass, label: 'Queued' };
    case 'sent':
      return { icon: Check, label: 'Sent' };
    case 'delivered':
      return { icon: CheckCheck, label: 'Delivered' };
    case 'canceled':
      return { icon: Ban, label: 'Canceled' };
    case 'failed':
      return statusReason === 'unconfirmed'
        ? { icon: CircleQuestionMark, color: 'accentWarning', label: 'Not confirmed' }
        : { icon: CircleAlert, color: 'accentDanger', label: 'Failed' };
    case 'received':
    case 'scheduled':
      return null;
  }
}
