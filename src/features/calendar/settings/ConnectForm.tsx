import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { connectCalendar } from '@/api/generated';
import { showFormError, useDiscardConfirmation } from '@/components/common/forms';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { FormTextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toasts';

import { useCacheConnection } from './useCacheConnection';

const connectionSchema = z.object({
  url: z.string().trim().min(1, 'Paste your calendar’s link.'),
});

export function ConnectForm({ isReplacing }: { isReplacing: boolean }) {
  const cacheConnection = useCacheConnection();
  const form = useForm({ resolver: zodResolver(connectionSchema), defaultValues: { url: '' } });
  const connecting = useMutation({
    mutationFn: (body: z.infer<typeof connectionSchema>) => connectCalendar({ body }),
    onSuccess(response) {
      cacheConnection(response);
      form.reset();
      showToast('Calendar connected');
    },
    onError: (error) => showFormError(form, error),
  });
  useDiscardConfirmation(form.formState.isDirty);
  const submitForm = form.handleSubmit((values) => connecting.mutate(values));
  return (
    <Column>
      <FormTextField
        control={form.control}
        name="url"
        label={isReplacing ? 'New calendar link' : 'Calendar link'}
        hint="The link is stored encrypted. Teammates see when you’re busy, never your events."
        placeholder="https:// or webcal://"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={isReplacing ? 'Replace link' : 'Connect'}
        variant={isReplacing ? 'secondary' : 'primary'}
        isBusy={connecting.isPending}
        onPress={() => submitForm()}
      />
    </Column>
  );
}
