import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { navigateBack } from '@/components/ui/headers';

import { useDiscardConfirmation } from './forms';

interface FormExitOptions {
  isDirty: boolean;
  isFinished: boolean;
  /** The default goes back. */
  leaveScreen?(): void;
}

/** Leaves the screen once its form `isFinished`, and until then asks before edits are lost. */
export function useFormExit({ isDirty, isFinished, leaveScreen = navigateBack }: FormExitOptions) {
  useDiscardConfirmation(isDirty && !isFinished);
  // Leaving would otherwise close a screen that opened during the save, such as a call.
  const shouldLeave = useIsFocused() && isFinished;
  const handleLeave = useEffectEvent(leaveScreen);
  useEffect(() => {
    if (shouldLeave) handleLeave();
  }, [shouldLeave]);
}
