import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Column } from './Layout';
import type { Option } from './pickOption';
import { ChoiceRow, Section } from './Section';
import { FieldError } from './TextField';

interface FormChoiceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: readonly Option<string>[];
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FormChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="xs">
      <Section title={label}>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            label={option.label}
            description={option.description}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Section>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
