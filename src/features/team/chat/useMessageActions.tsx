import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { deleteChatMessage, setChatReaction, type ChatMessageResponse } from '@/api/generated';
import { createCopyItem } from '@/components/common/messages/menuItems';
import { confirmAction, showMenu } from '@/components/ui/dialogs';

import { cacheChatMessage } from '../cache';
import { getShortName, useDirectory } from '../directory';
import { getThreadHref } from '../navigation';
import { findUserIds, ReactionPicker, type ReactionEmoji } from './Reactions';

interface MessageActionOptions {
  isInThread: boolean;
  onEdit(message: ChatMessageResponse): void;
}

export function useMessageActions(
  message: ChatMessageResponse,
  { isInThread, onEdit }: MessageActionOptions,
) {
  const queryClient = useQueryClient();
  const directory = useDirectory();
  const { currentUserId } = directory;
  // Takes the request itself, because the list can recycle this row while a menu is open.
  const { mutate: changeMessage } = useMutation({
    mutationFn: (sendRequest: () => Promise<ChatMessageResponse>) => sendRequest(),
    onSuccess: (changedMessage) => cacheChatMessage(queryClient, changedMessage),
  });
  const path = { chat_message_id: message.id };

  function toggleReaction(emoji: ReactionEmoji) {
    const userIds = findUserIds(message.reactions, emoji);
    const isSelected = !userIds.some((id) => id === currentUserId);
    changeMessage(() => setChatReaction({ path, body: { emoji, isSelected } }));
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this message?',
      message: 'It’s removed for everyone in the chat. Your firm’s archive keeps its copy.',
      confirmLabel: 'Delete message',
      isDestructive: true,
    });
    if (isConfirmed) changeMessage(() => deleteChatMessage({ path }));
  }

  function openMenu() {
    if (message.deletedAt) return;
    const isOwn = message.authorId === currentUserId;
    const openThread = () => router.push(getThreadHref(message.chatId, message.id));
    void showMenu(
      isOwn ? 'Your message' : `${getShortName(directory, message.authorId)}’s message`,
      [
        !isInThread && { label: 'Reply in thread', icon: MessagesSquare, onPress: openThread },
        createCopyItem(message.body),
        isOwn && { label: 'Edit', icon: Pencil, onPress: () => onEdit(message) },
        isOwn && { label: 'Delete', icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ],
      (choose) => (
        <ReactionPicker
          reactions={message.reactions}
          onToggle={(emoji) => choose({ onPress: () => toggleReaction(emoji) })}
        />
      ),
    );
  }

  return { openMenu, toggleReaction };
}
