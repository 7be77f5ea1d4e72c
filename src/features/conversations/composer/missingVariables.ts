import { router } from 'expo-router';

import type { ContactResponse } from '@/api/generated';
import { promptBookingLink } from '@/features/bookingLink/promptBookingLink';
import { getContactName } from '@/features/contacts/contactName';
import { getEditContactHref } from '@/features/contacts/navigation';
import type { Variable } from '@/features/templates/variables';

interface MissingVariableHelp {
  message: string;
  action?: { label: string; onPress(): unknown };
}

export function explainMissingVariable(
  variable: Variable,
  contacts: readonly ContactResponse[],
): MissingVariableHelp {
  const unnamedContact = contacts.find(({ firstName }) => !firstName);
  if (variable === '{first_name}' && unnamedContact) {
    return {
      message: `${variable} has no value for ${getContactName(unnamedContact)}.`,
      action: {
        label: 'Add their name',
        onPress: () => router.push(getEditContactHref(unnamedContact.id)),
      },
    };
  }
  const addLink = { label: 'Add your meeting link', onPress: promptBookingLink };
  return {
    message: `${variable} has no value.`,
    action: variable === '{booking_link}' ? addLink : undefined,
  };
}
