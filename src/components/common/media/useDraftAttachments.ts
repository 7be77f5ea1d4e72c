import { useIsMutating, useMutation } from '@tanstack/react-query';

import { DeviceError } from '@/api/errors';
import type { MediaKind } from '@/api/generated';
import { useServices } from '@/services/context';
import type { PickedFile } from '@/services/mediaPicker';
import {
  attachmentStore,
  deleteAttachmentFiles,
  saveAttachmentFile,
  type LocalAttachment,
} from '@/sync/attachments';
import { outboxStore } from '@/sync/outbox';
import { useSessionStore } from '@/sync/session';

const MAX_ATTACHMENT_COUNT = 10;
export const TOO_MANY_ATTACHMENTS_MESSAGE = `A message can have up to ${MAX_ATTACHMENT_COUNT} attachments.`;
export const MAX_VIDEO_DURATION_MS = 2 * 60_000;
export const MAX_AUDIO_DURATION_MS = 5 * 60_000;
const MAX_SIZE_BYTES = 25_000_000;
/** A camera that stops at the limit writes a few more frames. The server allows the same. */
const DURATION_TOLERANCE_MS = 2000;
/** Two minutes at this rate, with sound, take about 20 MB. */
const VIDEO_BIT_RATE = 1_200_000;

/** Returns the files in the composer of `threadId`. Passing them to `addToOutbox` empties it. */
export function useDraftAttachments(threadId: string): LocalAttachment[] {
  const attachments = attachmentStore.useState();
  const queuedAttachments = outboxStore.useState().flatMap((entry) => entry.attachments);
  return attachments.filter(
    (attachment) =>
      attachment.threadId === threadId && !queuedAttachments.some(({ id }) => id === attachment.id),
  );
}

export function useIsPreparingAttachments(threadId: string): boolean {
  return useIsMutating({ mutationKey: getMutationKey(threadId) }) > 0;
}

/** `addFiles` keeps each acceptable file, and reports the first refused one in a toast. */
export function useAddAttachments(threadId: string) {
  const { compressVideo, fileStorage } = useServices();
  const userId = useSessionStore((state) => state.session?.userId ?? '');
  const remainingCount = MAX_ATTACHMENT_COUNT - useDraftAttachments(threadId).length;

  async function addFile(kind: MediaKind, file: PickedFile, index: number): Promise<void> {
    if (index >= remainingCount) throw new DeviceError(TOO_MANY_ATTACHMENTS_MESSAGE);
    // Some Android camera apps ignore the limit that they are given.
    if (kind === 'video' && (file.durationMs ?? 0) > MAX_VIDEO_DURATION_MS + DURATION_TOLERANCE_MS)
      throw new DeviceError('Video messages can be up to 2 minutes long.');
    const uri = kind === 'video' ? await compressVideo(file.uri, VIDEO_BIT_RATE) : file.uri;
    const owner = { userId, threadId, kind };
    const attachment = await saveAttachmentFile(fileStorage, owner, { ...file, uri });
    const sizeError = findSizeError(attachment);
    if (sizeError) {
      await deleteAttachmentFiles(fileStorage, [attachment]);
      throw sizeError;
    }
    await attachmentStore.update((attachments) => [...attachments, attachment]);
  }

  const { mutate } = useMutation({
    mutationKey: getMutationKey(threadId),
    async mutationFn({ kind, files }: { kind: MediaKind; files: PickedFile[] }) {
      const errors: unknown[] = [];
      for (const [index, file] of files.entries())
        await addFile(kind, file, index - errors.length).catch((error) => errors.push(error));
      if (errors.length > 0) throw errors[0];
    },
  });
  return {
    remainingCount,
    addFiles: (kind: MediaKind, files: PickedFile[]) => mutate({ kind, files }),
  };
}

function findSizeError({ fileName, sizeBytes }: LocalAttachment): DeviceError | null {
  if (sizeBytes === 0) return new DeviceError(`${fileName} is empty.`);
  if (sizeBytes <= MAX_SIZE_BYTES) return null;
  return new DeviceError(`${fileName} is larger than the ${MAX_SIZE_BYTES / 1e6} MB limit.`);
}

function getMutationKey(threadId: string) {
  return ['add-attachments', threadId];
}
