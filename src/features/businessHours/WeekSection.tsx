import type { BusinessHours } from '@/api/generated';
import { showDialog } from '@/components/ui/dialogs';
import { Section, SectionRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { DayEditor } from './DayEditor';
import { describeDay, WEEKDAY_LABELS, WEEKDAYS, type Weekday } from './hours';

interface WeekSectionProps {
  title: string;
  footer?: string;
  hours: BusinessHours;
  /** Omitted for hours that the user cannot edit. */
  onChange?(hours: BusinessHours): void;
}

export function WeekSection({ title, footer, hours, onChange }: WeekSectionProps) {
  async function editDay(day: Weekday) {
    const changes = await showDialog<Partial<BusinessHours>>(WEEKDAY_LABELS[day], (close) => (
      <DayEditor day={day} initialRanges={hours[day]} onDone={close} />
    ));
    if (changes) onChange?.({ ...hours, ...changes });
  }

  return (
    <Section title={title} footer={footer}>
      {WEEKDAYS.map((day) => (
        <SectionRow
          key={day}
          label={WEEKDAY_LABELS[day]}
          value={
            <Text variant="secondary" color="textSecondary" style={{ flexShrink: 1 }}>
              {describeDay(hours[day])}
            </Text>
          }
          onPress={onChange && (() => editDay(day))}
        />
      ))}
    </Section>
  );
}
