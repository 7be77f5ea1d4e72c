import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useController, type Control } from 'react-hook-form';

import { DateTimeField } from '@/components/ui/DateTimeField';

import type { ContactValues } from './contactSchema';

const MINIMUM_DATE = new Date(1900, 0, 1);
/** Near most clients' dates, so that the picker needs little scrolling. */
const INITIAL_DATES = { birthday: new Date(1970, 0, 1), anniversary: new Date(2000, 0, 1) };

interface ContactDateFieldProps {
  control: Control<ContactValues>;
  name: keyof typeof INITIAL_DATES;
  label: string;
}

export function ContactDateField({ control, name, label }: ContactDateFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      label={label}
      mode="date"
      value={field.value ? parseISO(field.value) : null}
      initialValue={INITIAL_DATES[name]}
      minimumDate={MINIMUM_DATE}
      error={fieldState.error?.message}
      onChange={(date) => field.onChange(formatISO(date, { representation: 'date' }))}
      onClear={() => field.onChange(null)}
    />
  );
}
