import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';

import type { AutomationResponse, AutomationType, SkippedContact } from '@/api/generated';
import { describeMissingVariables, MAX_BODY_LENGTH } from '@/features/templates/variables';
import { formatCount } from '@/lib/text';
import { formatTimeOfDay } from '@/lib/timeOfDay';

interface AutomationLabel {
  label: string;
  icon: LucideIcon;
  description: string;
}

export const AUTOMATION_LABELS: Record<AutomationType, AutomationLabel> = {
  birthday: { label: 'Birthday', icon: Cake, description: 'Text clients on their birthday' },
  anniversary: {
    label: 'Anniversary',
    icon: Heart,
    description: 'Text clients on their anniversary',
  },
  check_in: {
    label: 'Check-in',
    icon: Repeat,
    description: 'Text clients you haven’t talked to lately',
  },
  business_hours_reply: {
    label: 'After-hours reply',
    icon: Moon,
    description: 'Answer texts outside business hours',
  },
};

export const AUTOMATION_TYPES = Object.keys(AUTOMATION_LABELS) as AutomationType[];

export function describeSchedule({ type, sendTime, intervalDays }: AutomationResponse): string {
  if (type === 'business_hours_reply') return 'Outside the team’s hours';
  const day = type === 'check_in' ? `Every ${intervalDays} days` : 'On the day';
  return `${day}, at ${formatTimeOfDay(sendTime)}`;
}

/** Returns "" for a contact who is not skipped. */
export function describeSkipCause({
  missingVariables,
  isTooLong,
}: Pick<SkippedContact, 'missingVariables' | 'isTooLong'>): string {
  return isTooLong
    ? `Over ${formatCount(MAX_BODY_LENGTH, 'character')} once filled in`
    : describeMissingVariables(missingVariables);
}
