import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while `isEnabled`, because locking it ends a recording or playback. */
export function useAutoLockPrevention(isEnabled: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isEnabled) return;
    // A refusal only leaves the phone's auto-lock on.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  }, [isEnabled, tag]);
}
