import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { memo } from 'react';

import type { ConversationResponse } from '@/api/generated';
import { showMenu } from '@/components/ui/dialogs';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/Section';
import { SwipeAction } from '@/components/ui/SwipeAction';
import { ConversationAvatar } from '@/features/conversations/ConversationAvatar';
import { getConversationTitle } from '@/features/conversations/labels';
import { getConversationHref } from '@/features/conversations/navigation';
import { clientMessageKind } from '@/features/conversations/outbox';
import {
  STOP_BLOCK_DELETE_LABEL,
  useStopBlockDelete,
} from '@/features/conversations/useStopBlockDelete';
import { formatListTime } from '@/lib/dates';
import { useDraft } from '@/sync/drafts';
import { useOutboxEntries } from '@/sync/outbox';

import { ConversationBadges } from './ConversationBadges';
import { useSetReadState } from './useSetReadState';

interface InboxRowProps {
  conversation: ConversationResponse;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onToggleSelected(conversation: ConversationResponse): void;
}

export const InboxRow = memo(function InboxRow({
  conversation,
  isSelected,
  onToggleSelected,
}: InboxRowProps) {
  const { id, contacts, lastMessageAt } = conversation;
  const confirmStopBlockDelete = useStopBlockDelete();
  const { mutate: setReadState } = useSetReadState();
  const preview = usePreview(conversation);
  const title = getConversationTitle(conversation);
  const stopBlockDelete = {
    label: STOP_BLOCK_DELETE_LABEL,
    icon: Ban,
    onPress: () => confirmStopBlockDelete(conversation),
  };
  const isUnread = conversation.unreadCount > 0;
  const content = {
    leading: <ConversationAvatar contacts={contacts} />,
    title,
    timestamp: lastMessageAt ? formatListTime(lastMessageAt) : undefined,
    description: preview,
    isEmphasized: isUnread,
    footer: <ConversationBadges conversation={conversation} />,
  };
  const toggleSelected = () => onToggleSelected(conversation);
  const openMenu = () =>
    showMenu(title, [
      lastMessageAt !== null && {
        label: isUnread ? 'Mark read' : 'Mark unread',
        icon: isUnread ? MailOpen : Mail,
        onPress: () => setReadState({ conversations: [conversation], isUnread: !isUnread }),
      },
      { label: 'Select', icon: CircleCheck, onPress: toggleSelected },
      { ...stopBlockDelete, isDestructive: true },
    ]);

  if (isSelected !== undefined) {
    return (
      <ListRow
        {...content}
        role="checkbox"
        aria-checked={isSelected}
        trailing={<SelectionMark isSelected={isSelected} />}
        onPress={toggleSelected}
      />
    );
  }
  return (
    // Keyed, because the list recycles rows and would carry an open swipe to another one.
    <SwipeAction key={id} {...stopBlockDelete}>
      {(isRevealed) => (
        <ListRow
          {...content}
          disabled={isRevealed}
          onPress={() => router.push(getConversationHref(id))}
          onLongPress={openMenu}
          accessibilityActions={[{ name: 'longpress', label: 'Conversation actions' }]}
          onAccessibilityAction={openMenu}
        />
      )}
    </SwipeAction>
  );
});

/** Returns the draft, else the latest text in the outbox, else the latest message. */
function usePreview({
  id,
  lastMessageDirection,
  lastMessagePreview,
}: ConversationResponse): string {
  const draft = useDraft(id).trim();
  const queuedBody = useOutboxEntries(clientMessageKind, id).at(-1)?.payload.body;
  if (draft) return `Draft: ${draft}`;
  if (queuedBody) return `You: ${queuedBody}`;
  return lastMessageDirection === 'out' ? `You: ${lastMessagePreview}` : lastMessagePreview;
}
