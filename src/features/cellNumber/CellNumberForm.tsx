import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { requestCellCode } from '@/api/generated';
import { showFormError } from '@/components/common/forms';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Layout';
import { FormTextField } from '@/components/ui/TextField';
import { formatPhoneNumber, parsePhoneNumber } from '@/lib/phoneNumbers';

const schema = z.object({
  phone: z
    .string()
    .transform(parsePhoneNumber)
    .pipe(z.string('Enter the full number, with its area code.')),
});

interface CellNumberFormProps {
  /** E.164. */
  initialPhone?: string;
  onCodeSent(phone: string): void;
  onCancel?(): void;
}

export function CellNumberForm({ initialPhone, onCodeSent, onCancel }: CellNumberFormProps) {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { phone: initialPhone ? formatPhoneNumber(initialPhone) : '' },
  });
  const codeRequest = useMutation({
    mutationFn: (body: z.output<typeof schema>) => requestCellCode({ body }),
    onSuccess: ({ phone }) => onCodeSent(phone),
    onError: (error) => showFormError(form, error),
  });
  const submitForm = form.handleSubmit((values) => codeRequest.mutate(values));
  return (
    <Card>
      <FormTextField
        control={form.control}
        name="phone"
        label="Cell number"
        hint="We’ll text a six-digit code to this number."
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label="Send code" isBusy={codeRequest.isPending} onPress={submitForm} />
      {onCancel && <Button label="Keep current number" variant="plain" onPress={onCancel} />}
    </Card>
  );
}
