import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { Badge } from '@/components/ui/Badge';

import { getCheckTitle } from './labels';
import { useOpenCallbackCheck } from './queries';

export function CallbackBadge({ conversationId }: { conversationId: string }) {
  const check = useOpenCallbackCheck(conversationId);
  return check && <Badge icon={ShieldAlert} color="accentWarning" label={getCheckTitle(check)} />;
}
