import type { ChatResponse } from '@/api/generated';
import { showToast } from '@/components/ui/toasts';
import { saveDraft, useDraft } from '@/sync/drafts';
import { addToOutbox } from '@/sync/outbox';

import { findDirectTeammate, getChatTitle, useDirectory } from '../directory';
import { teamMessageKind } from '../outbox';
import { MentionComposer } from './MentionComposer';

export function TeamComposer({ chat, rootId }: { chat: ChatResponse; rootId: string | null }) {
  const directory = useDirectory();
  const threadId = rootId ?? chat.id;
  const draft = useDraft(threadId);
  const isDeactivated = findDirectTeammate(directory, chat)?.isActive === false;
  const placeholder = rootId ? 'Reply in thread' : `Message ${getChatTitle(directory, chat)}`;

  async function sendDraft() {
    saveDraft(threadId, '');
    const payload = { chatId: chat.id, parentId: rootId, body: draft.trim() };
    await addToOutbox(teamMessageKind, threadId, payload).catch(() => {
      saveDraft(threadId, draft);
      showToast('Couldn’t save this message. Free up storage and try again.', 'error');
    });
  }

  return (
    <MentionComposer
      chatId={chat.id}
      text={draft}
      placeholder={isDeactivated ? 'This teammate is no longer on your team' : placeholder}
      isDisabled={isDeactivated}
      onChangeText={(text) => saveDraft(threadId, text)}
      onSend={sendDraft}
    />
  );
}
