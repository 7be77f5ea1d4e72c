import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { StatusLabel } from '@/components/ui/Badge';
import { InlineButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { retryOutboxEntry, type OutboxEntry } from '@/sync/outbox';
import { useUploadStore } from '@/sync/uploads';

interface OutboxStatusProps {
  entry: OutboxEntry;
  /** Adds Edit to a refused entry. */
  onEdit?(): void;
}

/** The footer of a message that the server has not confirmed. */
export function OutboxStatus({ entry, onEdit }: OutboxStatusProps) {
  const upload = useUploadStore((uploads) => uploads[entry.id]);
  if (upload) {
    return (
      <>
        <StatusLabel icon={CloudUpload} label={`Uploading ${upload.percent}%`} />
        <InlineButton label="Cancel" aria-label="Cancel upload" onPress={upload.cancel} />
      </>
    );
  }
  if (!entry.errorMessage) return <StatusLabel icon={Hourglass} label="Queued" />;
  return (
    <>
      <StatusLabel
        icon={CircleAlert}
        color="accentDanger"
        label={`Failed. ${entry.errorMessage}`}
      />
      {/* The gap keeps the buttons' touch targets from overlapping. */}
      <Row gap="lg">
        <InlineButton label="Retry" onPress={() => retryOutboxEntry(entry.id)} />
        {onEdit && <InlineButton label="Edit" onPress={onEdit} />}
      </Row>
    </>
  );
}
