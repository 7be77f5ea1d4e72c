/** The outbox step that uploads an entry's attachments before the entry is sent. */
import { create } from 'zustand';

import { ApiError, DeviceError } from '@/api/errors';
import { getMedia } from '@/api/generated';

import type { LocalAttachment } from './attachments';
import { uploadFile, type UploadServices } from './uploadFile';

interface ActiveUpload {
  percent: number;
  /** Fails the entry, which then offers Retry and Delete. */
  cancel(): void;
}

/** By the id of the outbox entry. */
export const useUploadStore = create<Record<string, ActiveUpload | undefined>>(() => ({}));

/** Skips files that the server has, so a retry continues with the one that failed. */
export async function uploadAttachments(
  services: UploadServices,
  entryId: string,
  attachments: readonly LocalAttachment[],
  signal: AbortSignal,
): Promise<void> {
  const totalBytes = attachments.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const cancellation = new AbortController();
  const cancel = () => cancellation.abort();
  let completedBytes = 0;
  function reportProgress(sentBytes: number): void {
    const percent = Math.floor((100 * (completedBytes + sentBytes)) / totalBytes);
    useUploadStore.setState({ [entryId]: { percent, cancel } });
  }
  try {
    for (const attachment of attachments) {
      if (!(await isUploaded(attachment))) {
        const uploadSignal = AbortSignal.any([signal, cancellation.signal]);
        await uploadFile(services, attachment, {
          path: '/media',
          signal: uploadSignal,
          onProgress: reportProgress,
        });
      }
      completedBytes += attachment.sizeBytes;
    }
  } catch (error) {
    if (!cancellation.signal.aborted) throw error;
  } finally {
    useUploadStore.setState(({ [entryId]: _finished, ...otherUploads }) => otherUploads, true);
  }
  if (cancellation.signal.aborted) throw new DeviceError('You canceled the upload.');
}

async function isUploaded({ id }: LocalAttachment): Promise<boolean> {
  try {
    await getMedia({ path: { media_id: id } });
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return false;
    throw error;
  }
}
