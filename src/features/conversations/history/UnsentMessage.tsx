import { MessageAttachments } from '@/components/common/media/MessageAttachments';
import { createCopyItem, createDeleteEntryItem } from '@/components/common/messages/menuItems';
import { MessageBubble } from '@/components/common/messages/MessageBubble';
import { OutboxStatus } from '@/components/common/messages/OutboxStatus';
import { StatusLabel } from '@/components/ui/Badge';
import { showMenu } from '@/components/ui/dialogs';
import { draftStore, saveDraft } from '@/sync/drafts';
import { unlistEntry, type OutboxEntry } from '@/sync/outbox';

import type { ClientMessagePayload } from '../outbox';
import { formatInlineTime } from '../scheduling/sendTimes';

export function UnsentMessage({ entry }: { entry: OutboxEntry<ClientMessagePayload> }) {
  const { body, scheduledFor } = entry.payload;
  const variant = scheduledFor ? 'outlined' : 'strong';
  const menuItems = [createCopyItem(body), createDeleteEntryItem(entry)];
  const openMenu = () => menuItems.some(Boolean) && showMenu('Message', menuItems);
  return (
    <MessageBubble
      body={body}
      isOwn
      variant={variant}
      isLastInGroup
      attachments={
        <MessageAttachments
          attachments={entry.attachments}
          variant={variant}
          onOpenMenu={openMenu}
        />
      }
      footer={
        <>
          {scheduledFor && <StatusLabel label={`For ${formatInlineTime(scheduledFor)}`} />}
          <OutboxStatus entry={entry} onEdit={() => returnToComposer(entry)} />
        </>
      }
      onOpenMenu={openMenu}
    />
  );
}

function returnToComposer({ id, threadId, payload }: OutboxEntry<ClientMessagePayload>) {
  const draft = draftStore.useState.getState()[threadId];
  saveDraft(threadId, [payload.body, draft].filter(Boolean).join('\n'));
  return unlistEntry(id);
}
