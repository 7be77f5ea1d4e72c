import { showToast } from '@/components/ui/toasts';
import type { CallParty } from '@/services/systemCalls';
import { useIsOffline } from '@/sync/connection';

import { useCallController } from './session/context';
import { getOngoingCall } from './session/currentCall';
import { useMicrophoneCheck } from './useMicrophoneCheck';

/**
 * `placeCall` calls `{ phone, name }` or `{ teammateId, name }` and opens the Active call screen.
 * It resolves to whether the call started. `isDisabled` is for the control that calls it.
 */
export function usePlaceCall() {
  const controller = useCallController();
  const checkMicrophone = useMicrophoneCheck();
  const isOffline = useIsOffline();

  async function placeCall(party: CallParty): Promise<boolean> {
    if (isOffline || getOngoingCall()) {
      showToast(isOffline ? 'Calls need a connection.' : 'End your current call first.', 'error');
      return false;
    }
    const hasMicrophone = await checkMicrophone();
    if (hasMicrophone) controller.placeCall(party);
    return hasMicrophone;
  }

  return { placeCall, isDisabled: isOffline };
}
