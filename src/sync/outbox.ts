/**
 * Messages that the server has not confirmed. An entry is on disk before it is sent and leaves
 * only on confirmation. Its id makes the request idempotent, so sending it again is always safe.
 */
import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import { ApiError, getErrorMessage, isTransientError } from '@/api/errors';
import { getBackoffDelayMs } from '@/lib/backoff';

import { deleteAttachmentFiles, unlistAttachments, type LocalAttachment } from './attachments';
import type { UploadServices } from './uploadFile';
import { uploadAttachments } from './uploads';
import { createUserStore } from './userStorage';

export interface OutboxEntry<Payload = unknown> {
  id: string;
  kind: string;
  /** Entries of one conversation, chat or thread are sent in order. */
  threadId: string;
  payload: Payload;
  /** Uploaded before the kind's `send` is called, which passes on `getMediaIds(entry)`. */
  attachments: LocalAttachment[];
  createdAt: string;
  /** Set when the server refused the entry, which then waits for Retry or Delete. */
  errorMessage: string | null;
}

/** `name` and `Payload` are stored on the phone, so changing either needs a migration. */
export interface OutboxKind<Payload = unknown> {
  name: string;
  /** Sends the entry and puts the server's copy in the cache. */
  send(entry: OutboxEntry<Payload>, queryClient: QueryClient): Promise<void>;
}

export const outboxStore = createUserStore<OutboxEntry[]>('outbox', 1, []);

const unsavedEntryIds = new Set<string>();
let activeSender: OutboxSender | null = null;

/** Shows the entry at once. Rejects, leaving no entry, if it could not be stored. */
export async function addToOutbox<Payload>(
  kind: OutboxKind<Payload>,
  threadId: string,
  payload: Payload,
  attachments: LocalAttachment[] = [],
): Promise<void> {
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  const entry = {
    id,
    kind: kind.name,
    threadId,
    payload,
    attachments,
    createdAt,
    errorMessage: null,
  };
  unsavedEntryIds.add(id);
  try {
    await outboxStore.update((entries) => [...entries, entry]);
  } catch (error) {
    await unlistEntry(id);
    throw error;
  } finally {
    unsavedEntryIds.delete(id);
  }
  activeSender?.sendAll();
}

export async function retryOutboxEntry(id: string): Promise<void> {
  await setErrorMessage(id, null);
  activeSender?.sendAll();
}

/** Also deletes the entry's files from the phone. */
export async function removeFromOutbox(id: string): Promise<void> {
  const entries = outboxStore.useState.getState();
  const attachments = entries.find((entry) => entry.id === id)?.attachments ?? [];
  // In one tick, because an attachment without an entry shows in the composer as a draft.
  await Promise.all([unlistAttachments(attachments), unlistEntry(id)]);
  if (activeSender) await deleteAttachmentFiles(activeSender.services.fileStorage, attachments);
}

export function getMediaIds(entry: OutboxEntry): string[] {
  return entry.attachments.map(({ id }) => id);
}

/** Keeps the entry's files, which become draft attachments again. */
export function unlistEntry(id: string): Promise<void> {
  return outboxStore.update((entries) => entries.filter((entry) => entry.id !== id));
}

export function useOutboxEntries<Payload>(
  kind: OutboxKind<Payload>,
  threadId: string,
): OutboxEntry<Payload>[] {
  return outboxStore.useState(
    useShallow((entries) =>
      entries.filter(
        (entry): entry is OutboxEntry<Payload> =>
          entry.kind === kind.name && entry.threadId === threadId,
      ),
    ),
  );
}

function setErrorMessage(id: string, errorMessage: string | null): Promise<void> {
  return outboxStore.update((entries) =>
    entries.map((entry) => (entry.id === id ? { ...entry, errorMessage } : entry)),
  );
}

export class OutboxSender {
  private readonly sendingThreadIds = new Set<string>();
  private readonly abortController = new AbortController();
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly kinds: readonly OutboxKind[],
    private readonly queryClient: QueryClient,
    readonly services: UploadServices,
  ) {}

  start(): void {
    activeSender = this;
    this.sendAll();
  }

  stop(): void {
    activeSender = null;
    this.abortController.abort();
    clearTimeout(this.retryTimer);
  }

  sendAll(): void {
    for (const { threadId } of outboxStore.useState.getState()) {
      if (this.sendingThreadIds.has(threadId)) continue;
      this.sendingThreadIds.add(threadId);
      void this.sendThread(threadId);
    }
  }

  private async sendThread(threadId: string): Promise<void> {
    try {
      for (let entry = this.findNextEntry(threadId); entry; entry = this.findNextEntry(threadId)) {
        await this.sendEntry(entry);
        this.failureCount = 0;
      }
    } catch {
      clearTimeout(this.retryTimer);
      if (activeSender !== this) return;
      this.retryTimer = setTimeout(() => this.sendAll(), getBackoffDelayMs(++this.failureCount));
    } finally {
      this.sendingThreadIds.delete(threadId);
    }
  }

  private findNextEntry(threadId: string): OutboxEntry | undefined {
    if (activeSender !== this || !onlineManager.isOnline()) return undefined;
    const entry = outboxStore.useState
      .getState()
      .find((candidate) => candidate.threadId === threadId && !candidate.errorMessage);
    return entry && !unsavedEntryIds.has(entry.id) ? entry : undefined;
  }

  /** Rejects if the entry should be sent again later. */
  private async sendEntry(entry: OutboxEntry): Promise<void> {
    try {
      const kind = this.kinds.find(({ name }) => name === entry.kind);
      if (!kind) throw new Error(`outbox entry has unknown kind=${entry.kind}`);
      await uploadAttachments(
        this.services,
        entry.id,
        entry.attachments,
        this.abortController.signal,
      );
      // After a sign-out, the request would carry the next user's token.
      if (activeSender !== this) return;
      await kind.send(entry, this.queryClient);
    } catch (error) {
      if (isTransientError(error) || (error instanceof ApiError && error.status === 401))
        throw error;
      return setErrorMessage(entry.id, getErrorMessage(error));
    }
    return removeFromOutbox(entry.id);
  }
}
