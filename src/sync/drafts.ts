import { createUserStore } from './userStorage';

export const draftStore = createUserStore<Record<string, string>>('drafts', 1, {});

/** Returns the unsent text of the conversation, chat or thread `threadId`. */
export function useDraft(threadId: string): string {
  return draftStore.useState((drafts) => drafts[threadId] ?? '');
}

export function saveDraft(threadId: string, text: string): void {
  void draftStore.update(({ [threadId]: _previousText, ...otherDrafts }) =>
    text ? { ...otherDrafts, [threadId]: text } : otherDrafts,
  );
}
