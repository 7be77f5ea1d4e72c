import { playHaptic } from '@/lib/haptics';

import { showDialog } from './dialogs';
import { ChoiceRow, Section } from './Section';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** Opens a sheet of radio rows. Resolves to the chosen value, or undefined if it is closed. */
export function pickOption<Value extends string>(
  title: string,
  options: readonly Option<Value>[],
  selectedValue: NoInfer<Value> | null,
  message?: string,
): Promise<Value | undefined> {
  return showDialog<Value>(title, (close) => (
    <>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <Section>
        {options.map(({ value, label, description }) => (
          <ChoiceRow
            key={value}
            label={label}
            description={description}
            isSelected={value === selectedValue}
            onPress={() => {
              playHaptic('selection');
              close(value);
            }}
          />
        ))}
      </Section>
    </>
  ));
}
