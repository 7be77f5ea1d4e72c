import { ApiError, DeviceError, NetworkError } from '@/api/errors';
import type { Services } from '@/services/types';

import type { LocalAttachment } from './attachments';
import { getSessionToken } from './session';

/** A large file on a slow network takes minutes, so only a lack of progress is a timeout. */
export const NO_PROGRESS_TIMEOUT_MS = 30_000;

export type UploadServices = Pick<Services, 'apiUrl' | 'fileStorage'>;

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
