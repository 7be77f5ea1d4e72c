import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';

import { AttachButton, RecordAudioButton } from '@/components/common/media/composerTools';
import { IconButton } from '@/components/ui/Button';
import { promptBookingLink } from '@/features/bookingLink/promptBookingLink';
import { pickTemplate } from '@/features/templates/pickTemplate';

import type { ClientDraft } from './useClientDraft';

interface ComposerToolsProps {
  conversationId: string;
  draft: ClientDraft;
}

export function ComposerTools({ conversationId, draft }: ComposerToolsProps) {
  async function insertTemplate() {
    const template = await pickTemplate({ values: draft.values });
    if (template) draft.insertTemplate(template);
  }

  async function insertBookingLink() {
    const link = draft.values['{booking_link}'] ?? (await promptBookingLink());
    if (link) draft.insertText(link);
  }

  return (
    <>
      <AttachButton threadId={conversationId} />
      <IconButton
        icon={FileText}
        label="Insert template"
        color="textSecondary"
        onPress={insertTemplate}
      />
      <IconButton
        icon={CalendarPlus}
        label="Insert meeting link"
        color="textSecondary"
        onPress={insertBookingLink}
      />
      <RecordAudioButton threadId={conversationId} />
    </>
  );
}
