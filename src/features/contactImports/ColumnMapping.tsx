import type { ImportColumn, ImportField } from '@/api/generated';
import { pickOption } from '@/components/ui/pickOption';
import { Section, SectionRow } from '@/components/ui/Section';

const FIELD_LABELS: Record<ImportField, string> = {
  phone: 'Mobile number',
  name: 'Full name',
  first_name: 'First name',
  last_name: 'Last name',
  birthday: 'Birthday',
  anniversary: 'Anniversary',
  chat_network_id: 'Chat network ID',
  opted_out: 'Do not text',
};
const FIELDS = Object.keys(FIELD_LABELS) as ImportField[];
/** Each option's value is a column index, so this one is what `findIndex` returns for no column. */
const NO_COLUMN_OPTION = { value: '-1', label: 'None' };

interface ColumnMappingProps {
  columns: ImportColumn[];
  disabled: boolean;
  /** Receives the field of each column. */
  onChange(fields: (ImportField | null)[]): void;
}

export function ColumnMapping({ columns, disabled, onChange }: ColumnMappingProps) {
  async function chooseColumn(field: ImportField) {
    const options = columns.map(({ header, example }, index) => ({
      value: String(index),
      label: header,
      description: example,
    }));
    const chosenValue = await pickOption(
      `Column for “${FIELD_LABELS[field]}”`,
      [NO_COLUMN_OPTION, ...options],
      String(columns.findIndex((column) => column.field === field)),
    );
    if (chosenValue === undefined) return;
    const otherFields = columns.map((column) => (column.field === field ? null : column.field));
    onChange(otherFields.map((other, index) => (index === Number(chosenValue) ? field : other)));
  }

  return (
    <Section title="Columns in your file">
      {FIELDS.map((field) => (
        <SectionRow
          key={field}
          label={FIELD_LABELS[field]}
          value={columns.find((column) => column.field === field)?.header ?? 'None'}
          disabled={disabled}
          onPress={() => chooseColumn(field)}
        />
      ))}
    </Section>
  );
}
