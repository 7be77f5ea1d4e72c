import type { ChatResponse } from '@/api/generated';
import { createNewestFirstComparator } from '@/lib/ordering';

const SECTION_TITLES = {
  pinned: 'Pinned',
  dm: 'Direct messages',
  group: 'Groups',
  channel: 'Channels',
};

export type ChatListItem =
  { kind: 'heading'; id: string; title: string } | { kind: 'chat'; id: string; chat: ChatResponse };

/** The server lists only the user's own pin. */
export function isPinned(chat: ChatResponse): boolean {
  return chat.pinnedBy.length > 0;
}

export const compareChats = createNewestFirstComparator<ChatResponse>(
  (chat) => chat.lastActivityAt,
);

/** Pinned chats, then DMs, groups and channels, each with the latest activity first. */
export function buildChatListItems(chats: readonly ChatResponse[]): ChatListItem[] {
  const sortedChats = [...chats].sort(compareChats);
  return Object.entries(SECTION_TITLES).flatMap(([section, title]): ChatListItem[] => {
    const items = sortedChats
      .filter((chat) => (isPinned(chat) ? 'pinned' : chat.type) === section)
      .map((chat) => ({ kind: 'chat' as const, id: chat.id, chat }));
    return items.length > 0 ? [{ kind: 'heading', id: section, title }, ...items] : [];
  });
}
