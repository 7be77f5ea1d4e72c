import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';

import type { useBookingLinkForm } from './useBookingLinkForm';

export function BookingLinkFields({ form, saveLink }: ReturnType<typeof useBookingLinkForm>) {
  return (
    <>
      <Text color="textSecondary">
        The page where clients book time with you. Add it to any message with one tap, or to a
        template as a variable.
      </Text>
      <FormTextField
        control={form.control}
        name="bookingLink"
        label="Booking page address"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={saveLink}
      />
    </>
  );
}
