import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';

import type { MenuItem } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toasts';
import { removeFromOutbox, type OutboxEntry } from '@/sync/outbox';

export function createCopyItem(text: string): MenuItem | false {
  const copyText = () => setStringAsync(text).then(() => showToast('Copied'));
  return text !== '' && { label: 'Copy', icon: Copy, onPress: copyText };
}

/** Offered only after a refusal, because a queued entry may already have reached the server. */
export function createDeleteEntryItem(entry: OutboxEntry): MenuItem | false {
  const deleteEntry = () => removeFromOutbox(entry.id);
  return (
    entry.errorMessage !== null && {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: deleteEntry,
    }
  );
}
