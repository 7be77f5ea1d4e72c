import type { QueryClient } from '@tanstack/react-query';

import { optInContact, type ContactResponse } from '@/api/generated';
import { ReasonForm } from '@/components/common/ReasonForm';
import { showDialog } from '@/components/ui/dialogs';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';

import { getContactName } from './contactName';
import { cacheContact } from './sync';

export function promptOptIn(queryClient: QueryClient, contact: ContactResponse): Promise<void> {
  const path = { contact_id: contact.id };
  return showDialog<void>('Opt back in?', (close) => (
    <>
      <Text color="textSecondary">
        Only do this if {getContactName(contact)} has agreed to get texts again. Your reason is kept
        in their consent history.
      </Text>
      <ReasonForm
        placeholder="Asked for text reminders at today’s review"
        requiredMessage="Say how they agreed."
        submitLabel="Save and opt in"
        saveReason={async (reason) => {
          cacheContact(queryClient, await optInContact({ path, body: { reason } }));
          close();
          showToast('Opted back in');
        }}
      />
    </>
  ));
}
