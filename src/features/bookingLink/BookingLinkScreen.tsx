import { useQuery } from '@tanstack/react-query';

import { useDiscardConfirmation } from '@/components/common/forms';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/dialogs';
import { StackHeader } from '@/components/ui/headers';
import { showToast } from '@/components/ui/toasts';
import { currentUserQuery } from '@/features/account/queries';

import { BookingLinkFields } from './BookingLinkFields';
import { useBookingLinkForm } from './useBookingLinkForm';

export function BookingLinkScreen() {
  return (
    <ScrollScreen header={<StackHeader title="Meeting link" />}>
      <QueryContent query={useQuery(currentUserQuery)}>
        {({ bookingLink }) => <BookingLinkEditor savedLink={bookingLink} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function BookingLinkEditor({ savedLink }: { savedLink: string | null }) {
  const editor = useBookingLinkForm(savedLink ?? '', (link) =>
    showToast(link ? 'Meeting link saved' : 'Meeting link removed'),
  );
  useDiscardConfirmation(editor.form.formState.isDirty);

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: 'Remove your meeting link?',
      message: 'Templates and automations that include it can’t be sent until you add another.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) editor.removeLink();
  }

  return (
    <>
      <BookingLinkFields {...editor} />
      {savedLink ? (
        <Button label="Remove link" variant="secondaryDanger" onPress={confirmRemoval} />
      ) : null}
    </>
  );
}
