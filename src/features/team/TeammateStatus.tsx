import UserX from 'lucide-react-native/icons/user-x';

import type { TeammateResponse } from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { PRESENCE_STATUSES } from '@/features/account/presence';

export function TeammateStatus({ teammate }: { teammate: TeammateResponse }) {
  if (!teammate.isActive) return <StatusLabel icon={UserX} label="Deactivated" />;
  return <StatusLabel {...PRESENCE_STATUSES[teammate.presence]} />;
}
