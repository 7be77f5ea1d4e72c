import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';

import type { ContactResponse, MessageResponse, StatusReason } from '@/api/generated';
import type { StatusProps } from '@/components/ui/Badge';
import { joinNames } from '@/lib/text';

import { getShortName } from '../labels';
import { formatInlineTime } from '../scheduling/sendTimes';

type Delivery = Pick<MessageResponse, 'status' | 'statusReason'>;

const CANCELED_STATUS: StatusProps = { icon: Ban, label: 'Canceled' };

export const STATUS_EXPLANATIONS: Record<StatusReason, string | null> = {
  carrier_rejected: 'It couldn’t be delivered.',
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
    label: `Scheduled ${formatInlineTime(scheduledFor)}`,
  };
}

/** For a message that failed or was canceled, which its reason tells apart. */
export function getUndeliveredStatus(statusReason: StatusReason | null): StatusProps {
  switch (statusReason) {
    case 'opted_out':
    case 'canceled_by_advisor':
    case 'client_replied':
      return CANCELED_STATUS;
    case 'unconfirmed':
      return { icon: CircleQuestionMark, color: 'accentWarning', label: 'Not confirmed' };
    default:
      return { icon: CircleAlert, color: 'accentDanger', label: 'Failed' };
  }
}

/** In a group, returns each state with the recipients that are in it. */
export function listDeliveryStatuses(
  message: MessageResponse,
  contacts: readonly ContactResponse[],
): StatusProps[] {
  if (message.deliveries.length < 2) {
    const status = getDeliveryStatus(message);
    return status ? [status] : [];
  }
  const groupsByLabel = new Map<string, { status: StatusProps; names: string[] }>();
  for (const contact of contacts) {
    const delivery = message.deliveries.find(({ contactId }) => contactId === contact.id);
    const status = delivery && getDeliveryStatus(delivery);
    if (!status) continue;
    const names = groupsByLabel.get(status.label)?.names ?? [];
    groupsByLabel.set(status.label, { status, names: [...names, getShortName(contact)] });
  }
  return [...groupsByLabel.values()].map(({ status, names }) => ({
    ...status,
    label: `${status.label}: ${joinNames(names)}`,
  }));
}

/** Returns null for a message that is received or still scheduled. */
function getDeliveryStatus({ status, statusReason }: Delivery): StatusProps | null {
  switch (status) {
    case 'queued':
      return { icon: Hourglass, label: 'Queued' };
    case 'sent':
      return { icon: Check, label: 'Sent' };
    case 'delivered':
      return { icon: CheckCheck, label: 'Delivered' };
    case 'canceled':
      return CANCELED_STATUS;
    case 'failed':
      return getUndeliveredStatus(statusReason);
    case 'received':
    case 'scheduled':
      return null;
  }
}
