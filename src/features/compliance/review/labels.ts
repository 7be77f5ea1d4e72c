import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { FlaggedMessageResponse, ReviewStatus } from '@/api/generated';
import type { StatusProps } from '@/components/ui/Badge';
import { formatPhoneNumbersInText } from '@/lib/phoneNumbers';
import { joinNames } from '@/lib/text';

export const REVIEW_STATUSES: Record<ReviewStatus, Required<StatusProps>> = {
  open: { label: 'To review', icon: Flag, color: 'accentWarning' },
  escalated: { label: 'Escalated', icon: TriangleAlert, color: 'accentDanger' },
  approved: { label: 'Approved', icon: CircleCheck, color: 'accentSuccess' },
};

export function getParties(flagged: FlaggedMessageResponse, advisorName: string) {
  const clients = formatPhoneNumbersInText(joinNames(flagged.clientLabels));
  return flagged.isInbound
    ? {
        sender: clients,
        recipient: advisorName,
        isSenderNamed: !flagged.clientLabels.some(isPhoneNumber),
      }
    : { sender: advisorName, recipient: clients, isSenderNamed: true };
}

/** A client without a name is labeled with their E.164 number. */
function isPhoneNumber(clientLabel: string): boolean {
  return /^\+\d+$/.test(clientLabel);
}
