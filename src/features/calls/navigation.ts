import { router, type Href } from 'expo-router';

import { getOngoingCall } from './session/currentCall';

export const ACTIVE_CALL_PATH = '/call';

export function getCallHref(callId: string): Href {
  return { pathname: '/calls/[callId]', params: { callId } };
}

/** Opens the call's detail, or returns to the call if this device is still on it. */
export function openCall(callId: string): void {
  if (getOngoingCall()?.id === callId) router.navigate(ACTIVE_CALL_PATH);
  else router.push(getCallHref(callId));
}
