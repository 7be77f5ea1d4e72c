import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, getErrorMessage } from '@/api/errors';
import {
  checkArchiverConnection,
  saveArchiverConnection,
  type ArchiverSettings,
  type SaveArchiverConnectionRequest,
} from '@/api/generated';
import { showFormError } from '@/components/common/forms';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { useFormExit } from '@/components/common/useFormExit';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormChoiceField } from '@/components/ui/FormChoiceField';
import { StackHeader } from '@/components/ui/headers';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toasts';

import { archiverSchema, getArchiverFormValues } from './archiverSchema';
import { archiveHealthQuery, archiverConnectionQuery } from './queries';

const SECURITY_OPTIONS = [
  { value: 'starttls', label: 'STARTTLS', description: 'Usually port 587 or 25' },
  { value: 'tls', label: 'TLS', description: 'Usually port 465' },
];
const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;
const TITLE = 'Archiver connection';

export function ArchiverFormScreen() {
  const connectionQuery = useQuery(archiverConnectionQuery);
  if (connectionQuery.data) return <ArchiverForm connection={connectionQuery.data.connection} />;
  return (
    <ScrollScreen header={<StackHeader title={TITLE} />}>
      <QueryPlaceholder query={connectionQuery} />
    </ScrollScreen>
  );
}

function ArchiverForm({ connection }: { connection: ArchiverSettings | null }) {
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(archiverSchema),
    defaultValues: getArchiverFormValues(connection),
  });
  const connectionTest = useMutation({
    mutationFn: (body: SaveArchiverConnectionRequest) => checkArchiverConnection({ body }),
    onError(error) {
      if (error instanceof ApiError && error.field) showFormError(form, error);
    },
  });
  const saving = useMutation({
    mutationFn: (body: SaveArchiverConnectionRequest) => saveArchiverConnection({ body }),
    onSuccess(status) {
      queryClient.setQueryData(archiverConnectionQuery.queryKey, status);
      showToast('Connection saved');
      return queryClient.invalidateQueries({ queryKey: archiveHealthQuery.queryKey });
    },
    onError: (error) => showFormError(form, error),
  });
  useFormExit({ isDirty: form.formState.isDirty, isFinished: saving.isSuccess });

  // A test's result describes only the values that were tested.
  const { reset: resetTest } = connectionTest;
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: resetTest }),
    [form, resetTest],
  );

  const actions = (
    <>
      {connectionTest.isSuccess && (
        <Banner icon={CircleCheck} color="accentSuccess" title="The archiver accepted a test" />
      )}
      {connectionTest.error && (
        <Banner
          icon={TriangleAlert}
          color="accentDanger"
          title="The test failed"
          description={getErrorMessage(connectionTest.error)}
        />
      )}
      <ButtonRow>
        <Button
          label="Send a test"
          variant="secondary"
          isBusy={connectionTest.isPending}
          onPress={form.handleSubmit((values) => connectionTest.mutate(values))}
        />
        <Button
          label="Save"
          isBusy={saving.isPending}
          onPress={form.handleSubmit((values) => saving.mutate(values))}
        />
      </ButtonRow>
    </>
  );
  return (
    <ScrollScreen header={<StackHeader title={TITLE} />} actions={actions}>
      <Text variant="secondary" color="textSecondary">
        Ledgerline emails each record to your archiver’s journaling address. Your archiver’s setup
        guide lists these details.
      </Text>
      <ArchiverFields control={form.control} hasSavedPassword={Boolean(connection?.username)} />
    </ScrollScreen>
  );
}

interface ArchiverFieldsProps {
  control: Control<z.input<typeof archiverSchema>, unknown, z.output<typeof archiverSchema>>;
  hasSavedPassword: boolean;
}

function ArchiverFields({ control, hasSavedPassword }: ArchiverFieldsProps) {
  const inputProps = { control, ...VERBATIM_INPUT };
  return (
    <>
      <FormTextField
        {...inputProps}
        name="journalAddress"
        label="Journaling address"
        placeholder="yourfirm@archive.example.com"
        inputMode="email"
      />
      <FormTextField
        {...inputProps}
        name="fromAddress"
        label="Sender address"
        placeholder="ledgerline@yourfirm.com"
        inputMode="email"
      />
      <FormTextField
        {...inputProps}
        name="host"
        label="SMTP server"
        placeholder="journal.example.com"
        inputMode="url"
      />
      <FormTextField {...inputProps} name="port" label="Port" inputMode="numeric" />
      <FormChoiceField
        control={control}
        name="security"
        label="Encryption"
        options={SECURITY_OPTIONS}
      />
      <FormTextField {...inputProps} name="username" label="Username" placeholder="Optional" />
      <FormTextField
        {...inputProps}
        name="password"
        label="Password"
        placeholder={hasSavedPassword ? 'Saved' : 'Optional'}
        hint={hasSavedPassword ? 'Leave it empty to keep the saved password.' : undefined}
        secureTextEntry
      />
      <FormTextField
        {...inputProps}
        name="maxMessageMegabytes"
        label="Largest email, in MB"
        hint="A larger record is sent in numbered parts."
        inputMode="numeric"
      />
    </>
  );
}
