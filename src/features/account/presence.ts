import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Moon from 'lucide-react-native/icons/moon';
import PhoneCall from 'lucide-react-native/icons/phone-call';

import type { Presence } from '@/api/generated';
import type { StatusProps } from '@/components/ui/Badge';

export const PRESENCE_STATUSES: Record<Presence, Required<StatusProps>> = {
  available: { label: 'Available', icon: CircleCheck, color: 'accentSuccess' },
  on_call: { label: 'On call', icon: PhoneCall, color: 'accentInfo' },
  busy: { label: 'Busy', icon: CircleMinus, color: 'accentWarning' },
  away: { label: 'Away', icon: Moon, color: 'textSecondary' },
};
