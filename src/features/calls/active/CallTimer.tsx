import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';

import type { CurrentCall } from '../session/currentCall';
import { formatTimer } from './callStatus';

/** The time since the call was answered. Shows nothing unless this device is on the call. */
export function CallTimer({ current, ...props }: TextProps & { current: CurrentCall }) {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), 1000);
    return () => clearInterval(timer);
  }, []);
  const answeredAt = current.call?.answeredAt;
  if (!answeredAt || (current.phase !== 'connected' && current.phase !== 'reconnecting')) {
    return null;
  }
  return (
    <Text role="timer" font="mono" {...props}>
      {formatTimer(Math.max(0, differenceInSeconds(now, answeredAt)))}
    </Text>
  );
}
