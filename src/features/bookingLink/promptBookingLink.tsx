import { Button } from '@/components/ui/Button';
import { showDialog } from '@/components/ui/dialogs';

import { BookingLinkFields } from './BookingLinkFields';
import { useBookingLinkForm } from './useBookingLinkForm';

/** Sets up the user's meeting link in a sheet. Resolves to the link once it is saved. */
export function promptBookingLink(): Promise<string | null | undefined> {
  return showDialog<string | null>('Add your meeting link', (close) => (
    <BookingLinkPrompt onSaved={close} />
  ));
}

function BookingLinkPrompt({ onSaved }: { onSaved(link: string | null): void }) {
  const editor = useBookingLinkForm('', onSaved);
  return (
    <>
      <BookingLinkFields {...editor} />
      <Button label="Save" isBusy={editor.isSaving} onPress={editor.saveLink} />
    </>
  );
}
