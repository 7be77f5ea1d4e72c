import { format } from 'date-fns/format';

import type { DateOrder } from '@/api/generated';
import { ChoiceRow, Section } from '@/components/ui/Section';

interface DateOrderQuestionProps {
  /** Starts with two numbers from 1 to 12, as "3/7/1958" does. */
  ambiguousDate: string;
  value: DateOrder | null;
  disabled: boolean;
  onChange(order: DateOrder): void;
}

export function DateOrderQuestion({
  ambiguousDate,
  value,
  disabled,
  onChange,
}: DateOrderQuestionProps) {
  const [firstNumber = 1, secondNumber = 1] = ambiguousDate.split(/\D+/).map(Number);
  const renderChoice = (order: DateOrder, orderLabel: string, month: number, day: number) => (
    <ChoiceRow
      label={format(new Date(2000, month - 1, day), 'MMMM d')}
      value={orderLabel}
      isSelected={value === order}
      disabled={disabled}
      onPress={() => onChange(order)}
    />
  );
  return (
    <Section title={`Which date is ${ambiguousDate}?`}>
      {renderChoice('month_first', 'Month first', firstNumber, secondNumber)}
      {renderChoice('day_first', 'Day first', secondNumber, firstNumber)}
    </Section>
  );
}
