import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';

import type { ArchiveHealthResponse } from '@/api/generated';
import type { StatusProps } from '@/components/ui/Badge';

export function getArchiverStatus({ isConnected, lastError }: ArchiveHealthResponse): StatusProps {
  if (!isConnected) return { label: 'Not connected', icon: Unplug, color: 'accentWarning' };
  if (lastError !== null) return { label: 'Failing', icon: TriangleAlert, color: 'accentDanger' };
  return { label: 'Connected', icon: CircleCheck, color: 'accentSuccess' };
}
