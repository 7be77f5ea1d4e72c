import type { ChatResponse } from '@/api/generated';
import { AttachButton, RecordAudioButton } from '@/components/common/media/composerTools';
import { DraftAttachments } from '@/components/common/media/DraftAttachments';
import {
  useDraftAttachments,
  useIsPreparingAttachments,
} from '@/components/common/media/useDraftAttachments';
import { showToast } from '@/components/ui/toasts';
import { saveDraft, useDraft } from '@/sync/drafts';
import { addToOutbox } from '@/sync/outbox';

import { findDirectTeammate, getFirstName, useDirectory } from '../directory';
import { teamMessageKind } from '../outbox';
import { MentionComposer } from './MentionComposer';

interface TeamComposerProps {
  chat: ChatResponse;
  rootId: string | null;
  autoFocus?: boolean;
}

export function TeamComposer({ chat, rootId, autoFocus }: TeamComposerProps) {
  const directory = useDirectory();
  const threadId = rootId ?? chat.id;
  const draft = useDraft(threadId);
  const attachments = useDraftAttachments(threadId);
  const isPreparing = useIsPreparingAttachments(threadId);
  const teammate = findDirectTeammate(directory, chat);
  const isDeactivated = teammate?.isActive === false;
  const audience = teammate
    ? getFirstName(teammate.name)
    : `the ${chat.type === 'channel' ? 'channel' : 'group'}`;
  const placeholder = rootId ? 'Reply in thread' : `Message ${audience}`;

  async function sendDraft() {
    saveDraft(threadId, '');
    const payload = { chatId: chat.id, parentId: rootId, body: draft.trim() };
    await addToOutbox(teamMessageKind, threadId, payload, attachments).catch(() => {
      saveDraft(threadId, draft);
      showToast('Couldn’t save this message. Free up storage and try again.', 'error');
    });
  }

  return (
    <MentionComposer
      chatId={chat.id}
      text={draft}
      placeholder={isDeactivated ? `${audience} is no longer on your team` : placeholder}
      autoFocus={autoFocus && !isDeactivated}
      isDisabled={isDeactivated}
      isSendBlocked={isPreparing}
      hasAttachments={attachments.length > 0}
      header={<DraftAttachments threadId={threadId} />}
      tools={
        <>
          <AttachButton threadId={threadId} />
          <RecordAudioButton threadId={threadId} />
        </>
      }
      onChangeText={(text) => saveDraft(threadId, text)}
      onSend={sendDraft}
    />
  );
}
