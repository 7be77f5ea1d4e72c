import Building from 'lucide-react-native/icons/building';

import { Badge } from '@/components/ui/Badge';

/** Distinguishes a team chat from a client conversation. */
export function InternalBadge() {
  return <Badge icon={Building} color="accentInfo" label="Team only" />;
}
