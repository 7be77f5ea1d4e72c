/** Files on the phone that wait to be sent. Each is a draft until an outbox entry lists it. */
import { randomUUID } from 'expo-crypto';

import type { MediaResponse } from '@/api/generated';
import type { FileStorage } from '@/services/fileStorage';
import type { PickedFile } from '@/services/mediaPicker';

import { createUserStore } from './userStorage';

/** `id` becomes the id of the upload. */
export interface LocalAttachment extends Omit<MediaResponse, 'contentType'> {
  threadId: string;
  storageKey: string;
}

export const attachmentStore = createUserStore<LocalAttachment[]>('attachments', 1, []);

/** Moves `file` to durable storage. The result is not yet in `attachmentStore`. */
export async function saveAttachmentFile(
  storage: FileStorage,
  { userId, threadId, kind }: Pick<LocalAttachment, 'threadId' | 'kind'> & { userId: string },
  file: PickedFile,
): Promise<LocalAttachment> {
  const id = randomUUID();
  // The players on iOS choose a decoder by the extension.
  const extension = /\.\w{1,8}$/.exec(file.fileName)?.[0] ?? '';
  const storageKey = `${userId}_${id}${extension}`;
  return {
    id,
    threadId,
    kind,
    storageKey,
    sizeBytes: await storage.save(storageKey, file.uri),
    fileName: file.fileName,
    width: file.width ?? null,
    height: file.height ?? null,
    durationMs: file.durationMs ?? null,
    waveform: file.waveform ?? [],
  };
}

export async function unlistAttachments(attachments: readonly LocalAttachment[]): Promise<void> {
  if (attachments.length === 0) return;
  await attachmentStore.update((listedAttachments) =>
    listedAttachments.filter(({ id }) => !attachments.some((attachment) => attachment.id === id)),
  );
}

/** Never rejects: `deleteUserFiles` deletes what is left over at the next start. */
export async function deleteAttachmentFiles(
  storage: FileStorage,
  attachments: readonly LocalAttachment[],
): Promise<void> {
  await Promise.allSettled(attachments.map(({ storageKey }) => storage.delete(storageKey)));
}

/** Deletes the files of `userId`, except those of `keptAttachments`. */
export async function deleteUserFiles(
  storage: FileStorage,
  userId: string,
  keptAttachments: readonly LocalAttachment[] = [],
): Promise<void> {
  const keptKeys = new Set(keptAttachments.map(({ storageKey }) => storageKey));
  const keys = await storage.listKeys();
  const unusedKeys = keys.filter((key) => key.startsWith(`${userId}_`) && !keptKeys.has(key));
  await Promise.all([storage.deleteSharedCopies(), ...unusedKeys.map(storage.delete)]);
}
