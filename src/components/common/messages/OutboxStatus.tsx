import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { StatusLabel } from '@/components/ui/Badge';
import { InlineButton } from '@/components/ui/Button';
import { retryOutboxEntry, type OutboxEntry } from '@/sync/outbox';

/** The footer of a message that the server has not confirmed. */
export function OutboxStatus({ entry }: { entry: OutboxEntry }) {
  if (!entry.errorMessage) return <StatusLabel icon={Hourglass} label="Queued" />;
  return (
    <>
      <StatusLabel
        icon={CircleAlert}
        color="accentDanger"
        label={`Failed. ${entry.errorMessage}`}
      />
      <InlineButton label="Retry" onPress={() => retryOutboxEntry(entry.id)} />
    </>
  );
}
