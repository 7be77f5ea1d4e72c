import { useQuery } from '@tanstack/react-query';

import type { ChatResponse, TeammateResponse } from '@/api/generated';
import { teammatesQuery, useCurrentUserId } from '@/features/account/queries';

/** What turns the user ids in chats and messages into people. */
export interface Directory {
  currentUserId: string | undefined;
  teammates: readonly TeammateResponse[];
}

export function useDirectory(): Directory {
  return { currentUserId: useCurrentUserId(), teammates: useQuery(teammatesQuery).data ?? [] };
}

export function listActiveColleagues({ teammates, currentUserId }: Directory): TeammateResponse[] {
  return teammates.filter(({ id, isActive }) => isActive && id !== currentUserId);
}

export function getTeammateName({ teammates }: Directory, userId: string): string {
  return teammates.find(({ id }) => id === userId)?.name ?? 'Teammate';
}

/** Skips a title or an initial: "Ana" for "Dr. Ana Ruiz". */
export function getFirstName(name: string): string {
  return name.split(/\s+/).find((word) => !word.endsWith('.')) ?? name;
}

/** "You", or a first name. */
export function getShortName(directory: Directory, userId: string): string {
  if (userId === directory.currentUserId) return 'You';
  return getFirstName(getTeammateName(directory, userId));
}

/** Returns the other member of a DM. */
export function findDirectTeammate(
  { teammates, currentUserId }: Directory,
  chat: ChatResponse,
): TeammateResponse | undefined {
  if (chat.type !== 'dm') return undefined;
  const teammateId = chat.memberIds.find((id) => id !== currentUserId);
  return teammateId ? teammates.find(({ id }) => id === teammateId) : undefined;
}

export function getChatName(directory: Directory, chat: ChatResponse): string {
  return chat.name ?? findDirectTeammate(directory, chat)?.name ?? 'Direct message';
}

/** The name, with a "#" before a channel's. */
export function getChatTitle(directory: Directory, chat: ChatResponse): string {
  return `${chat.type === 'channel' ? '#' : ''}${getChatName(directory, chat)}`;
}
