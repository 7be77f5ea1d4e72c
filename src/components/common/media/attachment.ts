import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { DeviceError, getErrorMessage } from '@/api/errors';
import { createMediaLink, type MediaLinkResponse, type MediaResponse } from '@/api/generated';
import { useServices } from '@/services/context';
import type { LocalAttachment } from '@/sync/attachments';
import { fetchQueryData } from '@/sync/fetchQueryData';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';

/** Well below the lifetime of a link. */
const LINK_STALE_TIME_MS = 60 * 60_000;

export type Attachment = MediaResponse | LocalAttachment;

/** Creates the link to a file. A screen that shows other members' files provides its own. */
export const MediaLinkContext = createContext((mediaId: string): Promise<MediaLinkResponse> =>
  createMediaLink({ path: { media_id: mediaId } }),
);

function useUrisQueryOptions(attachment: Attachment) {
  const storage = useServices().fileStorage;
  const createLink = use(MediaLinkContext);
  return queryOptions({
    ...TEMPORARY_QUERY,
    queryKey: ['attachment-uris', attachment.id, 'storageKey' in attachment],
    staleTime: LINK_STALE_TIME_MS,
    networkMode: 'always',
    async queryFn(): Promise<{ url: string; thumbnailUrl: string | null }> {
      if (!('storageKey' in attachment)) return createLink(attachment.id);
      const url = await storage.getUri(attachment.storageKey);
      if (!url) throw new DeviceError('This file is no longer on this phone.');
      return { url, thumbnailUrl: attachment.kind === 'image' ? url : null };
    },
  });
}

export function useAttachmentUris(attachment: Attachment) {
  return useQuery(useUrisQueryOptions(attachment));
}

/** Returns a function that resolves to a URI that is valid now. */
export function useFetchAttachmentUri(attachment: Attachment): () => Promise<string> {
  const queryClient = useQueryClient();
  const query = useUrisQueryOptions(attachment);
  return async () => (await fetchQueryData(queryClient, query)).url;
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
