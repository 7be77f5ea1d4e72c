import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';

import { IconButton } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toasts';
import { getBulkSendHref } from '@/features/bulkSend/navigation';

interface SendToContactsButtonProps {
  templateId: string;
  /** A bulk send uses the saved wording, so it waits until the edits are saved. */
  hasUnsavedEdits?: boolean;
}

export function SendToContactsButton({ templateId, hasUnsavedEdits }: SendToContactsButtonProps) {
  function openBulkSend() {
    if (hasUnsavedEdits) showToast('Save your changes before you send this template.', 'error');
    else router.push(getBulkSendHref(templateId));
  }

  return (
    <IconButton icon={Send} label="Send to contacts" variant="secondary" onPress={openBulkSend} />
  );
}
