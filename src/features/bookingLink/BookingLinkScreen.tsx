import { useQuery } from '@tanstack/react-query';

import { useDiscardConfirmation } from '@/components/common/forms';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/dialogs';
import { StackHeader } from '@/components/ui/headers';
import { showToast } from '@/components/ui/toasts';
import { currentUserQuery } from '@/features/account/queries';

import { BookingLinkFields } from './BookingLinkFields';
import { useBookingLinkForm } from './useBookingLinkForm';

const HEADER = <StackHeader title="Meeting link" />;

export function BookingLinkScreen() {
  const userQuery = useQuery(currentUserQuery);
  if (userQuery.data) return <BookingLinkEditor savedLink={userQuery.data.bookingLink} />;
  return (
    <ScrollScreen header={HEADER}>
      <QueryPlaceholder query={userQuery} />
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

  const saveButton = <Button label="Save" isBusy={editor.isSaving} onPress={editor.saveLink} />;
  return (
    <ScrollScreen header={HEADER} actions={saveButton}>
      <BookingLinkFields {...editor} />
      {savedLink ? (
        <Button label="Remove link" variant="secondaryDanger" onPress={confirmRemoval} />
      ) : null}
    </ScrollScreen>
  );
}
