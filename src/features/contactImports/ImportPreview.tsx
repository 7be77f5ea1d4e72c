import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  setContactImportOptions,
  startContactImport,
  type ContactImportResponse,
  type ImportOptionsRequest,
} from '@/api/generated';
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
  const start = useMutation({ mutationFn: () => startContactImport({ path }), onSuccess });
  const isBusy = optionsChange.isPending || start.isPending;
  const fields = columns.map(({ field }) => field);
  const { label, disabled } = getStartAction(contactImport);
  return (
    <ImportRows
      contactImport={contactImport}
      action={
        <Button label={label} disabled={disabled} isBusy={isBusy} onPress={() => start.mutate()} />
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

function getStartAction(contactImport: ContactImportResponse) {
  const { columns, ambiguousDate, dateOrder, outcomeCounts } = contactImport;
  const contactCount = outcomeCounts.new + outcomeCounts.update;
  if (!columns.some(({ field }) => field === 'phone'))
    return { label: 'Choose the mobile number column', disabled: true };
  if (ambiguousDate && !dateOrder) return { label: 'Choose how to read dates', disabled: true };
  if (contactCount === 0) return { label: 'Nothing new to import', disabled: true };
  return { label: `Import ${formatCount(contactCount, 'contact')}`, disabled: false };
}
