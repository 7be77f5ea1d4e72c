/** One sound at a time: starting a player or the recorder pauses the previous one. */
import { showToast } from '@/components/ui/toasts';

let pauseCurrentSource: (() => void) | undefined;
let isCallInProgress = false;

/** Returns false during a call, whose audio session a player or recorder would reconfigure. */
export function requestAudioFocus(pause?: () => void): boolean {
  if (isCallInProgress) {
    showToast('Finish your call first.', 'error');
    return false;
  }
  if (pauseCurrentSource !== pause) pauseCurrentSource?.();
  pauseCurrentSource = pause;
  return true;
}

export function releaseAudioFocus(pause: () => void): void {
  if (pauseCurrentSource === pause) pauseCurrentSource = undefined;
}

export function setIsCallInProgress(value: boolean): void {
  isCallInProgress = value;
  if (value) pauseCurrentSource?.();
}
