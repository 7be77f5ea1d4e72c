import { useMutation, useQueryClient } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import {
  setContactImportOptions,
  startContactImport,
  type ContactImportResponse,
  type ImportOptionsRequest,
} from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/lib/text';

import { ColumnMapping } from './ColumnMapping';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportRows } from './ImportRows';
import { cacheImport } from './sync';

export function ImportPreview({ contactImport }: { contactImport: ContactImportResponse }) {
  const { id, columns, ambiguousDate, dateOrder } = contactImport;
  const queryClient = useQueryClient();
  const path = { import_id: id };
  const onSuccess = (update: ContactImportResponse) => cacheImport(queryClient, update);
  const optionsChange = useMutation({
    mutationFn: (body: ImportOptionsRequest) => setContactImportOptions({ path, body }),
    onSuccess,
  });
  const importing = useMutation({ mutationFn: () => startContactImport({ path }), onSuccess });
  const isBusy = optionsChange.isPending || importing.isPending;
  const fields = columns.map(({ field }) => field);
  const startError = findStartError(contactImport);
  return (
    <ImportRows
      contactImport={contactImport}
      action={
        <>
          {startError && (
            <StatusLabel icon={CircleAlert} color="accentWarning" label={startError} />
          )}
          <Button
            label={
              startError
                ? 'Import'
                : `Import ${formatCount(countImportedContacts(contactImport), 'contact')}`
            }
            disabled={startError !== undefined}
            isBusy={isBusy}
            onPress={() => importing.mutate()}
          />
        </>
      }
    >
      {ambiguousDate ? (
        <DateOrderQuestion
          ambiguousDate={ambiguousDate}
          value={dateOrder}
          disabled={isBusy}
          onChange={(order) => optionsChange.mutate({ fields, dateOrder: order })}
        />
      ) : null}
      <ColumnMapping
        columns={columns}
        disabled={isBusy}
        onChange={(newFields) => optionsChange.mutate({ fields: newFields, dateOrder })}
      />
    </ImportRows>
  );
}

/** Returns what keeps the import from starting, if anything. */
function findStartError(contactImport: ContactImportResponse): string | undefined {
  const { columns, ambiguousDate, dateOrder } = contactImport;
  if (!columns.some(({ field }) => field === 'phone')) return 'Choose the mobile number column.';
  if (ambiguousDate && !dateOrder) return 'Choose how to read dates.';
  return countImportedContacts(contactImport) === 0 ? 'There is nothing new to import.' : undefined;
}

function countImportedContacts({ outcomeCounts }: ContactImportResponse): number {
  return outcomeCounts.new + outcomeCounts.update;
}
