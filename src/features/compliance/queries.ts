import { queryOptions } from '@tanstack/react-query';

import {
  getExport,
  getReview,
  getReviewCounts,
  listAuditEntries,
  listExports,
  listFlaggedMessages,
  searchFirmClients,
  type AuditCategory,
  type ReviewStatus,
} from '@/api/generated';
import { createPagedQuery, TEMPORARY_QUERY } from '@/sync/pagedQuery';

/** Other members' records are not stored on the phone, and each view is a read that is logged. */
const UNCACHED_QUERY = { ...TEMPORARY_QUERY, gcTime: 0, staleTime: 0 } as const;
const PROGRESS_INTERVAL_MS = 1000;

export const complianceKeys = { reviewQueue: ['reviewQueue'], exports: ['exports'] };

/** Polled while on screen, since flagging a message has no event. */
export const reviewCountsQuery = queryOptions({
  ...TEMPORARY_QUERY,
  queryKey: [...complianceKeys.reviewQueue, 'counts'],
  queryFn: ({ signal }) => getReviewCounts({ signal }),
  staleTime: 0,
  refetchInterval: 15_000,
});

export function createReviewQueueQuery(status: ReviewStatus) {
  return {
    ...createPagedQuery([...complianceKeys.reviewQueue, status], (cursor, signal) =>
      listFlaggedMessages({ query: { status, cursor }, signal }),
    ),
    ...UNCACHED_QUERY,
  };
}

export function createReviewQuery(flaggedMessageId: string) {
  return queryOptions({
    ...UNCACHED_QUERY,
    queryKey: ['review', flaggedMessageId],
    queryFn: ({ signal }) => getReview({ path: { flagged_message_id: flaggedMessageId }, signal }),
  });
}

export function createAuditLogQuery(category: AuditCategory | undefined) {
  return {
    ...createPagedQuery(['auditLog', category], (cursor, signal) =>
      listAuditEntries({ query: { category, cursor }, signal }),
    ),
    ...UNCACHED_QUERY,
  };
}

export function createClientSearchQuery(search: string) {
  return queryOptions({
    ...UNCACHED_QUERY,
    queryKey: ['firmClients', search],
    queryFn: ({ signal }) => searchFirmClients({ query: { search, limit: 20 }, signal }),
  });
}

export const exportsQuery = {
  ...createPagedQuery(complianceKeys.exports, (cursor, signal) =>
    listExports({ query: { cursor }, signal }),
  ),
  ...UNCACHED_QUERY,
};

export function createExportQuery(exportId: string) {
  return queryOptions({
    ...UNCACHED_QUERY,
    queryKey: ['export', exportId],
    queryFn: ({ signal }) => getExport({ path: { export_id: exportId }, signal }),
    refetchInterval: ({ state }) => getProgressInterval(state.data ? [state.data] : []),
  });
}

export function getProgressInterval(exports: readonly { status: string }[]): number | false {
  return exports.some(({ status }) => status === 'building') && PROGRESS_INTERVAL_MS;
}
