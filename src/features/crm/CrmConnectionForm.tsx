import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  checkCrmConnection,
  saveCrmConnection,
  type CrmConnectionRequest,
  type CrmSettingsResponse,
} from '@/api/generated';
import { showFormError, useDiscardConfirmation } from '@/components/common/forms';
import { ScrollScreen } from '@/components/common/Screen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormTextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toasts';

const connectionSchema = z.object({
  url: z
    .string()
    .trim()
    .regex(/^https?:\/\/\S+$/, 'Enter a web address that starts with https://.'),
  apiKey: z
    .string()
    .trim()
    .regex(/^[!-~]*$/, 'An API key has no spaces or accented letters.')
    .transform((apiKey) => apiKey || null),
});

interface CrmConnectionFormProps {
  header: ReactNode;
  statusSection: ReactNode;
  /** Undefined while no CRM is connected. */
  savedUrl: string | undefined;
  onSaved(settings: CrmSettingsResponse): void;
  /** Shown below the fields. */
  children: ReactNode;
}

export function CrmConnectionForm({
  header,
  statusSection,
  savedUrl,
  onSaved,
  children,
}: CrmConnectionFormProps) {
  const form = useForm({
    resolver: zodResolver(connectionSchema),
    defaultValues: { url: savedUrl ?? '', apiKey: '' },
  });
  useDiscardConfirmation(form.formState.isDirty);
  const checking = useMutation({
    mutationFn: (body: CrmConnectionRequest) => checkCrmConnection({ body }),
    onSuccess: () => showToast('The connection works'),
    onError: (error) => showFormError(form, error),
  });
  const saving = useMutation({
    mutationFn: (body: CrmConnectionRequest) => saveCrmConnection({ body }),
    onSuccess(settings) {
      form.reset({ url: settings.connection?.url, apiKey: '' });
      showToast(savedUrl ? 'Connection saved' : 'CRM connected');
      onSaved(settings);
    },
    onError: (error) => showFormError(form, error),
  });

  const actions = (
    <ButtonRow>
      <Button
        label="Test connection"
        variant="secondary"
        isBusy={checking.isPending}
        onPress={form.handleSubmit((request) => checking.mutate(request))}
      />
      <Button
        label={savedUrl ? 'Save' : 'Connect'}
        isBusy={saving.isPending}
        onPress={form.handleSubmit((request) => saving.mutate(request))}
      />
    </ButtonRow>
  );
  return (
    <ScrollScreen header={header} actions={actions}>
      {statusSection}
      <FormTextField
        control={form.control}
        name="url"
        label="Address"
        placeholder="https://crm.example.com/ledgerline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="apiKey"
        label="API key"
        placeholder={savedUrl ? 'Saved' : undefined}
        hint={savedUrl ? 'Leave it empty to keep the saved key.' : 'It’s stored encrypted.'}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {children}
    </ScrollScreen>
  );
}
