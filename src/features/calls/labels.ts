import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';

import type { CallResponse, EndReason } from '@/api/generated';
import type { StatusProps } from '@/components/ui/Badge';
import { formatPhoneNumber } from '@/lib/phoneNumbers';
import type { CallParty } from '@/services/systemCalls';

const UNANSWERED_LABELS: Partial<Record<EndReason, string>> = {
  busy: 'busy',
  declined: 'declined',
  no_answer: 'no answer',
  hung_up: 'canceled',
};

export function getCallParty(call: CallResponse): CallParty {
  return { name: call.remoteName, phone: call.remoteNumber, teammateId: call.teammateId };
}

export function isCallable({ phone, teammateId }: CallParty): boolean {
  return Boolean(phone ?? teammateId);
}

export function getPartyName({ name, phone }: CallParty): string {
  return name ?? (phone ? formatPhoneNumber(phone) : 'Unknown caller');
}

export function getCallTitle(call: CallResponse): string {
  return getPartyName(getCallParty(call));
}

export function getDirectionLabel(call: CallResponse): string {
  if (call.isMissed) return isDeclined(call) ? 'Declined' : 'Missed';
  if (call.direction === 'internal') return 'Teammate';
  return call.isIncoming ? 'Incoming' : 'Outgoing';
}

/** "Missed", "Outgoing, 12 min" or "Outgoing, no answer", with its icon. */
export function getCallResult(call: CallResponse): Required<StatusProps> {
  if (call.isMissed) {
    const color = isDeclined(call) ? 'textSecondary' : 'accentDanger';
    return { label: getDirectionLabel(call), icon: PhoneMissed, color };
  }
  if (!call.endedAt) return { label: 'In progress', icon: PhoneCall, color: 'accentSuccess' };
  const result = call.answeredAt
    ? formatCallLength(differenceInSeconds(call.endedAt, call.answeredAt))
    : ((call.endReason && UNANSWERED_LABELS[call.endReason]) ?? 'failed');
  return {
    label: `${getDirectionLabel(call)}, ${result}`,
    icon: call.isIncoming ? PhoneIncoming : PhoneOutgoing,
    color: 'textSecondary',
  };
}

function isDeclined(call: CallResponse): boolean {
  return call.ownLeg?.endReason === 'declined';
}

/** "41 sec", "12 min" or "1 hr 5 min" */
export function formatCallLength(seconds: number): string {
  if (seconds < 60) return `${seconds} sec`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} hr${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}
