import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { showDialog } from '@/components/ui/dialogs';
import { useIsOffline } from '@/sync/connection';

import { ScheduleFields } from './ScheduleFields';
import { findSendTimeError, getDefaultSendTime, type Schedule } from './sendTimes';

/** Asks when to send a message. A time from `windowEnd` on is refused. */
export function promptSchedule(windowEnd: Date | null): Promise<Schedule | undefined> {
  return showDialog<Schedule>('Schedule message', (close) => (
    <SchedulePrompt windowEnd={windowEnd} onSubmit={close} />
  ));
}

interface SchedulePromptProps {
  windowEnd: Date | null;
  onSubmit(schedule: Schedule): void;
}

function SchedulePrompt({ windowEnd, onSubmit }: SchedulePromptProps) {
  const isOffline = useIsOffline();
  const [error, setError] = useState<string>();
  const [schedule, setSchedule] = useState<Schedule>(() => ({
    sendTime: getDefaultSendTime(new Date()),
    cancelsOnReply: false,
  }));

  function submitSchedule() {
    const sendTimeError = findSendTimeError(schedule.sendTime, windowEnd);
    setError(sendTimeError);
    if (!sendTimeError) onSubmit(schedule);
  }

  return (
    <>
      <ScheduleFields
        schedule={schedule}
        error={error}
        onChange={(nextSchedule) => {
          setSchedule(nextSchedule);
          setError(undefined);
        }}
      />
      {isOffline && (
        <Banner
          icon={WifiOff}
          color="accentWarning"
          title="You’re offline"
          description="Open Ledgerline online before this time. Otherwise the message won’t be sent."
        />
      )}
      <Button label="Schedule" onPress={submitSchedule} />
    </>
  );
}
