import Clock from 'lucide-react-native/icons/clock';

import type { ConversationResponse } from '@/api/generated';
import { DraftAttachments } from '@/components/common/media/DraftAttachments';
import { useIsPreparingAttachments } from '@/components/common/media/useDraftAttachments';
import { Composer } from '@/components/common/messages/Composer';
import { IconButton } from '@/components/ui/Button';
import { TermHint } from '@/features/reviewTerms/TermHint';
import { MAX_BODY_LENGTH } from '@/features/templates/variables';
import { countCharacters } from '@/lib/text';

import { getWindowEnd, useIsWindowClosed } from '../chatWindow';
import { canBeMessaged } from '../consent';
import { MAX_GROUP_SIZE } from '../labels';
import { promptSchedule } from '../scheduling/promptSchedule';
import { ClosedWindowNotice } from './ClosedWindowNotice';
import { ComposerTools } from './ComposerTools';
import { ConsentBanner } from './ConsentBanner';
import { DraftNotices } from './DraftNotices';
import { LargeGroupNotice } from './LargeGroupNotice';
import { TemplateSuggestions } from './TemplateSuggestions';
import { useClientDraft } from './useClientDraft';
import { useTemplateSuggestions } from './useTemplateSuggestions';

const PLACEHOLDERS = { sms: 'Text message', chat_network: 'Chat message' };

export function ClientComposer({ conversation }: { conversation: ConversationResponse }) {
  const draft = useClientDraft(conversation);
  const suggestions = useTemplateSuggestions(draft.text);
  const isPreparing = useIsPreparingAttachments(conversation.id);
  const isWindowClosed = useIsWindowClosed(conversation);
  const lacksConsent = !conversation.contacts.every(canBeMessaged);
  if (conversation.contacts.length > MAX_GROUP_SIZE) return <LargeGroupNotice />;
  if (isWindowClosed && !lacksConsent)
    return <ClosedWindowNotice conversation={conversation} values={draft.values} />;

  const isSendBlocked = draft.missingVariables.length > 0 || suggestions.length > 0 || isPreparing;
  const hasContent = draft.text.trim() !== '' || draft.hasAttachments;

  async function scheduleDraft() {
    const windowEnd = draft.isApprovedTemplate ? null : getWindowEnd(conversation);
    const schedule = await promptSchedule(windowEnd);
    if (schedule) await draft.sendDraft(schedule);
  }

  return (
    <>
      {lacksConsent ? (
        <ConsentBanner contacts={conversation.contacts} />
      ) : (
        <TemplateSuggestions templates={suggestions} draft={draft} />
      )}
      <Composer
        text={draft.text}
        placeholder={lacksConsent ? 'Texting is off' : PLACEHOLDERS[conversation.channel]}
        maxCharacterCount={MAX_BODY_LENGTH}
        isDisabled={lacksConsent}
        isSendBlocked={isSendBlocked}
        hasAttachments={draft.hasAttachments}
        header={<DraftAttachments threadId={conversation.id} />}
        notices={
          !lacksConsent && (
            <>
              <TermHint text={draft.text} />
              <DraftNotices conversation={conversation} draft={draft} />
            </>
          )
        }
        tools={<ComposerTools conversationId={conversation.id} draft={draft} />}
        sendOptions={
          <IconButton
            icon={Clock}
            label="Schedule message"
            color="textSecondary"
            disabled={!hasContent || isSendBlocked || countCharacters(draft.text) > MAX_BODY_LENGTH}
            onPress={scheduleDraft}
          />
        }
        onChangeText={draft.setText}
        onSelectionChange={(event) => draft.setSelection(event.nativeEvent.selection)}
        onSend={() => draft.sendDraft()}
      />
    </>
  );
}
