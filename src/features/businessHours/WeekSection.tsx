import type { BusinessHours } from '@/api/generated';
import { showDialog } from '@/components/ui/dialogs';
import { Section, SectionRow } from '@/components/ui/Section';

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
          value={describeDay(hours[day])}
          onPress={onChange && (() => editDay(day))}
        />
      ))}
    </Section>
  );
}
