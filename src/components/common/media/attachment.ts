import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { DeviceError, getErrorMessage } from '@/api/errors';
import { createMediaLink, type MediaResponse } from '@/api/generated';
import { useServices } from '@/services/context';
import type { FileStorage } from '@/services/fileStorage';
import type { LocalAttachment } from '@/sync/attachments';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';

/** Well below the lifetime of a link. */
const LINK_STALE_TIME_MS = 60 * 60_000;

export type Attachment = MediaResponse | LocalAttachment;

function createUrisQuery(attachment: Attachment, storage: FileStorage) {
  return queryOptions({
    ...TEMPORARY_QUERY,
    queryKey: ['attachment-uris', attachment.id, 'storageKey' in attachment],
    staleTime: LINK_STALE_TIME_MS,
    networkMode: 'always',
    async queryFn(): Promise<{ url: string; thumbnailUrl: string | null }> {
      if (!('storageKey' in attachment))
        return createMediaLink({ path: { media_id: attachment.id } });
      const url = await storage.getUri(attachment.storageKey);
      if (!url) throw new DeviceError('This file is no longer on this phone.');
      return { url, thumbnailUrl: attachment.kind === 'image' ? url : null };
    },
  });
}

export function useAttachmentUris(attachment: Attachment) {
  return useQuery(createUrisQuery(attachment, useServices().fileStorage));
}

/** Returns a function that resolves to a URI that is valid now. */
export function useFetchAttachmentUri(attachment: Attachment): () => Promise<string> {
  const queryClient = useQueryClient();
  const query = createUrisQuery(attachment, useServices().fileStorage);
  return async () => (await queryClient.fetchQuery(query)).url;
}

export function useShareAttachment(attachment: Attachment) {
  const { fileStorage } = useServices();
  const fetchUri = useFetchAttachmentUri(attachment);
  const share = useMutation({
    async mutationFn() {
      await fileStorage.share(await fetchUri(), attachment.fileName).catch(() => {
        throw new DeviceError('Couldn’t open this file. Check your connection and try again.');
      });
    },
  });
  return {
    isSharing: share.isPending,
    errorMessage: share.error && getErrorMessage(share.error),
    shareAttachment: () => share.mutate(),
  };
}
