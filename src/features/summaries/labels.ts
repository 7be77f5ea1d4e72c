import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';

import type { DeliveryStatus, Destination, SummaryBadge, SummaryStatus } from '@/api/generated';
import type { StatusProps } from '@/components/ui/Badge';

/** On the summary's own card. */
export const SUMMARY_STATUS_LABELS: Record<SummaryStatus, StatusProps | null> = {
  generating: null,
  failed: { label: 'Failed', icon: TriangleAlert, color: 'accentDanger' },
  not_connected: { label: 'Not connected', icon: Unplug },
  draft: { label: 'Draft', icon: PenLine, color: 'accentWarning' },
  approved: { label: 'Approved', icon: Check, color: 'accentInfo' },
  shared: { label: 'Shared', icon: Check, color: 'accentSuccess' },
  discarded: { label: 'Discarded', icon: Trash },
};

/** On a call in a list or a conversation. */
export const SUMMARY_BADGES: Record<SummaryBadge, StatusProps> = {
  failed: { label: 'Summary failed', icon: TriangleAlert, color: 'accentDanger' },
  draft: { label: 'Summary draft', icon: Sparkles, color: 'accentAi' },
  approved: { label: 'Sharing summary', icon: Clock, color: 'accentInfo' },
  shared: { label: 'Summary shared', icon: Check, color: 'accentSuccess' },
  shared_to_crm: { label: 'Shared to CRM', icon: Check, color: 'accentSuccess' },
  sharing_failed: { label: 'Not shared', icon: TriangleAlert, color: 'accentDanger' },
};

export const DESTINATION_LABELS = {
  crm: { label: 'CRM note', icon: Database },
  archive: { label: 'Archive', icon: Archive },
  conversation: { label: 'Text to client', icon: MessageSquare },
} satisfies Record<Destination, StatusProps>;

export const DELIVERY_LABELS: Record<DeliveryStatus, StatusProps> = {
  pending: { label: 'Sending', icon: Clock },
  sent: { label: 'Sent', icon: Check, color: 'accentSuccess' },
  delivered: { label: 'Delivered', icon: CheckCheck, color: 'accentSuccess' },
  failed: { label: 'Failed', icon: TriangleAlert, color: 'accentDanger' },
  canceled: { label: 'Canceled', icon: Ban },
};
