import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { navigateBack } from '@/components/ui/headers';

import { useDiscardConfirmation } from './forms';

/** Leaves the screen once its form `isFinished`, and until then asks before edits are lost. */
export function useFormExit({ isDirty, isFinished }: { isDirty: boolean; isFinished: boolean }) {
  useDiscardConfirmation(isDirty && !isFinished);
  // Going back would otherwise close a screen that opened during the save, such as a call.
  const shouldLeave = useIsFocused() && isFinished;
  useEffect(() => {
    if (shouldLeave) navigateBack();
  }, [shouldLeave]);
}
