import type { Href } from 'expo-router';

export const ACTIVE_CALL_PATH = '/call';

export function getCallHref(callId: string): Href {
  return { pathname: '/calls/[callId]', params: { callId } };
}
