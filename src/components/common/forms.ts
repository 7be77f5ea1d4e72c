import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from '@/api/errors';
import { confirmAction } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toasts';

/** Shows a failed save at the field that the server names, or else as a toast. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  if (error instanceof ApiError && error.field && error.field in form.getValues()) {
    form.setError(error.field as Path<Values>, { message: error.message }, { shouldFocus: true });
  } else {
    showToast(getErrorMessage(error), 'error');
  }
}

/** Asks before the back button or gesture leaves a screen with unsaved edits. */
export function useDiscardConfirmation(hasUnsavedEdits: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard changes?',
    message: 'Your edits haven’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
