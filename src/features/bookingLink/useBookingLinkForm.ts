import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { updateCurrentUser } from '@/api/generated';
import { currentUserQuery } from '@/features/account/queries';

const WEB_ADDRESS = /^https?:\/\/[^\s/@]+\.[^\s/@]+(\/\S*)?$/i;

const bookingLinkSchema = z.object({
  bookingLink: z
    .string()
    .trim()
    .transform((link) => (link.includes('://') ? link : `https://${link}`))
    .pipe(
      z
        .string()
        .regex(WEB_ADDRESS, 'Enter the web address of your booking page.')
        .max(500, 'Use at most 500 characters.'),
    ),
});

/** `onSaved` receives null when the link was removed. */
export function useBookingLinkForm(initialLink: string, onSaved: (link: string | null) => void) {
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(bookingLinkSchema),
    defaultValues: { bookingLink: initialLink },
  });
  const saving = useMutation({
    mutationFn: (bookingLink: string | null) => updateCurrentUser({ body: { bookingLink } }),
    onSuccess(user) {
      queryClient.setQueryData(currentUserQuery.queryKey, user);
      form.reset({ bookingLink: user.bookingLink ?? '' });
      onSaved(user.bookingLink);
    },
    // At the field, because a sheet would cover a toast.
    onError: (error) => form.setError('bookingLink', { message: getErrorMessage(error) }),
  });
  return {
    form,
    isSaving: saving.isPending,
    saveLink: form.handleSubmit(({ bookingLink }) => saving.mutate(bookingLink)),
    removeLink: () => saving.mutate(null),
  };
}
