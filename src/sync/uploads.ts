/** The outbox step that uploads an entry's attachments before the entry is sent. */
import { create } from 'zustand';

import { ApiError, DeviceError, NetworkError } from '@/api/errors';
import { getMedia } from '@/api/generated';
import type { Services } from '@/services/types';

import type { LocalAttachment } from './attachments';
import { getSessionToken } from './session';

/** A large file on a slow network takes minutes, so only a lack of progress is a timeout. */
export const NO_PROGRESS_TIMEOUT_MS = 30_000;

export type UploadServices = Pick<Services, 'apiUrl' | 'fileStorage'>;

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

interface UploadOptions {
  /** A route that takes the file as its body, and `id` and `fileName` in its query. */
  path: '/media' | '/contact-imports';
  signal?: AbortSignal;
  onProgress(sentBytes: number): void;
}

export async function uploadFile(
  { apiUrl, fileStorage }: UploadServices,
  { id, fileName, storageKey }: LocalAttachment,
  { path, signal, onProgress }: UploadOptions,
): Promise<void> {
  if (!(await fileStorage.getUri(storageKey)))
    throw new DeviceError(`${fileName} is no longer on this phone.`);
  const timeout = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function handleProgress(sentBytes: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => timeout.abort(), NO_PROGRESS_TIMEOUT_MS);
    onProgress(sentBytes);
  }
  handleProgress(0);
  const { status, body } = await fileStorage
    .upload(storageKey, {
      url: `${apiUrl}${path}?id=${id}&fileName=${encodeURIComponent(fileName)}`,
      headers: {
        Authorization: `Bearer ${getSessionToken()}`,
        'Content-Type': 'application/octet-stream',
      },
      signal: signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal,
      onProgress: handleProgress,
    })
    .catch(() => {
      throw new NetworkError(timeout.signal.aborted ? 'timeout' : 'unreachable');
    })
    .finally(() => clearTimeout(timer));
  if (status !== 200) throw new ApiError(status, parseErrorBody(body));
}

/** A proxy's error page is not JSON. */
function parseErrorBody(body: string) {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}
