import { addHours } from 'date-fns/addHours';
import { useEffect, useState } from 'react';

import type { ConversationResponse } from '@/api/generated';

const WINDOW_HOURS = 24;
const CHECK_INTERVAL_MS = 15_000;

/** Returns the time from which only approved templates can be sent, or null on SMS. */
export function getWindowEnd({ channel, lastInboundAt }: ConversationResponse): Date | null {
  if (channel !== 'chat_network') return null;
  return lastInboundAt ? addHours(lastInboundAt, WINDOW_HOURS) : new Date(0);
}

export function useIsWindowClosed(conversation: ConversationResponse): boolean {
  const [now, setNow] = useState(Date.now);
  const windowEnd = getWindowEnd(conversation);
  const hasWindow = windowEnd !== null;
  useEffect(() => {
    if (!hasWindow) return;
    // Polled, because one long timer would not count the time that the phone sleeps.
    const timer = setInterval(() => setNow(Date.now()), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasWindow]);
  return hasWindow && windowEnd.getTime() <= now;
}
