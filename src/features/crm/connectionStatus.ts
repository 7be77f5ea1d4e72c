import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';

import type { CrmConnectionResponse } from '@/api/generated';
import type { StatusProps } from '@/components/ui/Badge';

export function getCrmConnectionStatus(connection: CrmConnectionResponse | null): StatusProps {
  if (!connection) return { label: 'Not connected', icon: Unplug };
  if (connection.isSyncing) return { label: 'Syncing', icon: RefreshCw, color: 'accentInfo' };
  if (connection.lastError)
    return { label: 'Not syncing', icon: TriangleAlert, color: 'accentDanger' };
  return { label: 'Connected', icon: CircleCheck, color: 'accentSuccess' };
}
