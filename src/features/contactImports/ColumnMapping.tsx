import type { ImportColumn, ImportField } from '@/api/generated';
import { showDialog } from '@/components/ui/dialogs';
import { ChoiceRow, Section, SectionRow } from '@/components/ui/Section';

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
const NO_COLUMN_INDEX = -1;

interface ColumnMappingProps {
  columns: ImportColumn[];
  disabled: boolean;
  /** Receives the field of each column. */
  onChange(fields: (ImportField | null)[]): void;
}

export function ColumnMapping({ columns, disabled, onChange }: ColumnMappingProps) {
  async function chooseColumn(field: ImportField) {
    const chosenIndex = await showDialog<number>(`Column for “${FIELD_LABELS[field]}”`, (close) => (
      <Section>
        <ChoiceRow
          label="None"
          isSelected={columns.every((column) => column.field !== field)}
          onPress={() => close(NO_COLUMN_INDEX)}
        />
        {columns.map((column, index) => (
          <ChoiceRow
            key={index}
            label={column.header}
            description={column.example}
            isSelected={column.field === field}
            onPress={() => close(index)}
          />
        ))}
      </Section>
    ));
    if (chosenIndex === undefined) return;
    const otherFields = columns.map((column) => (column.field === field ? null : column.field));
    onChange(otherFields.map((other, index) => (index === chosenIndex ? field : other)));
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
