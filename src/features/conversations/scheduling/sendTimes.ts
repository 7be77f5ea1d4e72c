import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { addYears } from 'date-fns/addYears';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';

import { formatDayAndTime } from '@/lib/dates';

const MIN_DELAY_MINUTES = 2;
const MORNING_HOUR = 9;

export interface Schedule {
  sendTime: Date;
  cancelsOnReply: boolean;
}

export function getDefaultSendTime(now: Date): Date {
  return startOfMinute(addHours(now, 1));
}

export function getLatestSendTime(now: Date): Date {
  return addYears(now, 1);
}

/** For the middle of a sentence: "tomorrow 9:00 AM" or "Fri 9:00 AM" */
export function formatInlineTime(time: Date | string, now = new Date()): string {
  return formatDayAndTime(time, now).replace(/^(Yesterday|Today|Tomorrow)/, (day) =>
    day.toLowerCase(),
  );
}

export function listPresets(now: Date): { label: string; sendTime: Date }[] {
  const tomorrow = addDays(now, 1);
  const mornings = [tomorrow, nextMonday(tomorrow)].map((day) =>
    setHours(startOfDay(day), MORNING_HOUR),
  );
  return [
    { label: 'In 1 hour', sendTime: getDefaultSendTime(now) },
    ...mornings.map((sendTime) => ({
      label: formatDayAndTime(sendTime, now).replace(':00', ''),
      sendTime,
    })),
  ];
}

/** `windowEnd` is null where the chat network's window does not apply. */
export function findSendTimeError(
  sendTime: Date,
  windowEnd: Date | null,
  now = new Date(),
): string | undefined {
  if (sendTime < addMinutes(now, MIN_DELAY_MINUTES))
    return 'Choose a time at least 2 minutes from now.';
  if (sendTime > getLatestSendTime(now)) return 'Choose a time at most 1 year ahead.';
  if (windowEnd && sendTime >= windowEnd)
    return `The 24-hour window closes ${formatInlineTime(windowEnd, now)}. Choose an earlier time, or use an approved template.`;
  return undefined;
}
