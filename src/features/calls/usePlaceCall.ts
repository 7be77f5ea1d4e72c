import { showToast } from '@/components/ui/toasts';
import type { CallParty } from '@/services/systemCalls';
import { useIsOffline } from '@/sync/connection';

import { useCallController } from './session/context';
import { useMicrophoneCheck } from './useMicrophoneCheck';

/**
 * `placeCall` calls `{ phone, name }` or `{ teammateId, name }` and opens the Active call screen.
 * `isDisabled` is for the control that calls it.
 */
export function usePlaceCall() {
  const controller = useCallController();
  const checkMicrophone = useMicrophoneCheck();
  const isOffline = useIsOffline();

  async function placeCall(party: CallParty): Promise<void> {
    if (isOffline) return showToast('Calls need a connection.', 'error');
    if (await checkMicrophone()) controller.placeCall(party);
  }

  return { placeCall, isDisabled: isOffline };
}
