import type { TeammateResponse } from '@/api/generated';
import { matchesWordStart } from '@/lib/text';
import { replaceSelection } from '@/lib/textSelection';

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
  return members.filter(({ name }) => partialName !== name && matchesWordStart(name, partialName));
}

/** Replaces the mention that is being typed at `cursorIndex` with the full `name`. */
export function completeMention(text: string, cursorIndex: number, name: string) {
  const start = text.lastIndexOf('@', cursorIndex - 1);
  const mention = cursorIndex === text.length ? `@${name} ` : `@${name}`;
  return replaceSelection(text, { start, end: cursorIndex }, mention);
}
