import { useState } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chips';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Column } from '@/components/ui/Layout';
import { Section, SwitchRow } from '@/components/ui/Section';

import { getLatestSendTime, listPresets, type Schedule } from './sendTimes';

interface ScheduleFieldsProps {
  schedule: Schedule;
  error?: string;
  onChange(schedule: Schedule): void;
}

export function ScheduleFields({ schedule, error, onChange }: ScheduleFieldsProps) {
  const [now] = useState(() => new Date());
  return (
    <>
      <Column gap="xs">
        <DateTimeField
          label="Send at"
          mode="datetime"
          value={schedule.sendTime}
          minimumDate={now}
          maximumDate={getLatestSendTime(now)}
          error={error}
          onChange={(sendTime) => onChange({ ...schedule, sendTime })}
        />
        <ChipRow>
          {listPresets(now).map(({ label, sendTime }) => (
            <Chip
              key={label}
              label={label}
              isSelected={sendTime.getTime() === schedule.sendTime.getTime()}
              onPress={() => onChange({ ...schedule, sendTime })}
            />
          ))}
        </ChipRow>
      </Column>
      <Section>
        <SwitchRow
          label="Cancel if they reply first"
          description="Useful for follow-ups."
          isOn={schedule.cancelsOnReply}
          onChange={(cancelsOnReply) => onChange({ ...schedule, cancelsOnReply })}
        />
      </Section>
    </>
  );
}
