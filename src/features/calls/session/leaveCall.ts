import { isTransientError } from '@/api/errors';
import { declineCall, hangUpCall } from '@/api/generated';
import { getBackoffDelayMs } from '@/lib/backoff';

/** After these attempts the server has noticed by itself that the audio is gone. */
const MAX_ATTEMPT_COUNT = 6;

/**
 * Tells the server that this device has left the call, retrying in the background.
 *
 * A device that has not joined only declines, which cannot end a call that another device has taken.
 */
export function leaveCall(callId: string, hasJoined: boolean, attemptCount = 1): void {
  (hasJoined ? hangUpCall : declineCall)({ path: { call_id: callId } }).catch((error: unknown) => {
    if (!isTransientError(error) || attemptCount === MAX_ATTEMPT_COUNT) return;
    const retry = () => leaveCall(callId, hasJoined, attemptCount + 1);
    setTimeout(retry, getBackoffDelayMs(attemptCount));
  });
}
