import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { dismissCallbackCheck, type DismissCallbackCheckRequest } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/TextField';
import { refetchCachedQueries } from '@/sync/cacheUpdates';

import { callbackChecksQuery } from './queries';

const dismissalSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, 'Say why no call is needed.')
    .max(500, 'Use at most 500 characters.'),
});

export function DismissalForm({ checkId, onDone }: { checkId: string; onDone(): void }) {
  const queryClient = useQueryClient();
  const form = useForm({ resolver: zodResolver(dismissalSchema), defaultValues: { reason: '' } });
  const dismissal = useMutation({
    mutationFn: (body: DismissCallbackCheckRequest) =>
      dismissCallbackCheck({ path: { callback_check_id: checkId }, body }),
    onSuccess() {
      refetchCachedQueries(queryClient, callbackChecksQuery.queryKey);
      onDone();
    },
    // At the field, because the sheet covers toasts.
    onError: (error) => form.setError('reason', { message: getErrorMessage(error) }),
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Confirmed in person today"
        hint="Your firm’s admins see this, with your name and the time."
        multiline
      />
      <Button
        label="Dismiss warning"
        isBusy={dismissal.isPending}
        onPress={form.handleSubmit((values) => dismissal.mutate(values))}
      />
    </>
  );
}
