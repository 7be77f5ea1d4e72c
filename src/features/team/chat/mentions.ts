import type { TeammateResponse } from '@/api/generated';

import { matchesSearch } from '../matching';

// An "@" that starts a word, and up to two words after it.
const PARTIAL_MENTION = /(?:^|[\s(])@((?:[^\s@]+(?: [^\s@]*)?)?)$/;

/** Returns what follows the "@" that is being typed at `cursorIndex`, or null. */
function findPartialName(text: string, cursorIndex: number): string | null {
  return PARTIAL_MENTION.exec(text.slice(0, cursorIndex))?.[1] ?? null;
}

export function suggestMentions(
  text: string,
  cursorIndex: number,
  members: readonly TeammateResponse[],
): TeammateResponse[] {
  const partialName = findPartialName(text, cursorIndex);
  if (partialName === null) return [];
  return members.filter(({ name }) => partialName !== `${name} ` && matchesSearch(name, partialName));
}

/** Replaces the mention that is being typed at `cursorIndex` with the full `name`. */
export function completeMention(text: string, cursorIndex: number, name: string): string {
  const nameIndex = cursorIndex - (findPartialName(text, cursorIndex)?.length ?? 0);
  return `${text.slice(0, nameIndex)}${name} ${text.slice(cursorIndex).replace(/^ /, '')}`;
}
