import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/TextField';

const MAX_REASON_LENGTH = 500;

interface ReasonFormProps {
  placeholder: string;
  hint?: string;
  /** The error for an empty reason. */
  requiredMessage: string;
  submitLabel: string;
  saveReason(reason: string): Promise<void>;
}

/** For a sheet. It saves while the sheet is open, so that a failure keeps the typed reason. */
export function ReasonForm({
  requiredMessage,
  submitLabel,
  saveReason,
  ...fieldProps
}: ReasonFormProps) {
  const schema = z.object({
    reason: z
      .string()
      .trim()
      .min(1, requiredMessage)
      .max(MAX_REASON_LENGTH, `Use at most ${MAX_REASON_LENGTH} characters.`),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });
  const saving = useMutation({
    mutationFn: (reason: string) => saveReason(reason),
    // At the field, because the sheet covers toasts.
    onError: (error) => form.setError('reason', { message: getErrorMessage(error) }),
  });
  return (
    <>
      <FormTextField
        {...fieldProps}
        control={form.control}
        name="reason"
        label="Reason"
        multiline
      />
      <Button
        label={submitLabel}
        isBusy={saving.isPending}
        onPress={form.handleSubmit(({ reason }) => saving.mutate(reason))}
      />
    </>
  );
}
