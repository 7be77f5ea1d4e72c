import { queryOptions } from '@tanstack/react-query';

import {
  getContactImport,
  listContactImportRows,
  type ContactImportResponse,
  type RowOutcome,
} from '@/api/generated';
import { createPagedQuery, TEMPORARY_QUERY } from '@/sync/pagedQuery';

export function createImportQuery(importId: string) {
  return queryOptions({
    ...TEMPORARY_QUERY,
    queryKey: ['contactImport', importId],
    queryFn: ({ signal }) => getContactImport({ path: { import_id: importId }, signal }),
  });
}

/** Keyed by version, because each change of the import's options classifies the rows again. */
export function createImportRowsQuery({ id, version }: ContactImportResponse, outcome: RowOutcome) {
  return {
    ...createPagedQuery(['contactImportRows', id, version, outcome], (cursor, signal) =>
      listContactImportRows({ path: { import_id: id }, query: { outcome, cursor }, signal }),
    ),
    ...TEMPORARY_QUERY,
  };
}
