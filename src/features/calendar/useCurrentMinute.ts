import { useEffect, useState } from 'react';

import { subscribeToForeground } from '@/lib/appState';

export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateTime = () => setNow(new Date());
    const timer = setInterval(updateTime, 60_000);
    const unsubscribe = subscribeToForeground(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}
