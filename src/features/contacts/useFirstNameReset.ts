import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { ContactValues } from './contactSchema';

/**
 * Clears a saved `firstName` that an edit removed from `name`, so that the server derives it again.
 * A nickname, which was never part of `name`, stays.
 */
export function useFirstNameReset(form: UseFormReturn<ContactValues>): void {
  const { control, getValues, setValue } = form;
  const { name: savedName = '', firstName: savedFirstName = '' } =
    form.formState.defaultValues ?? {};
  const name = useWatch({ control, name: 'name' });
  const isOutdated = containsWord(savedName, savedFirstName) && !containsWord(name, savedFirstName);
  useEffect(() => {
    if (isOutdated && getValues('firstName') === savedFirstName) setValue('firstName', '');
  }, [isOutdated, savedFirstName, getValues, setValue]);
}

function containsWord(text: string, word: string): boolean {
  return ` ${text} `.includes(` ${word} `);
}
