import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { subYears } from 'date-fns/subYears';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { Controller, useController, useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { createExport } from '@/api/generated';
import { showFormError } from '@/components/common/forms';
import { ScrollScreen } from '@/components/common/Screen';
import { useFormExit } from '@/components/common/useFormExit';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { StackHeader } from '@/components/ui/headers';
import { Section, SectionRow, SwitchRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getContactName } from '@/features/contacts/contactName';
import { refetchCachedQueries } from '@/sync/cacheUpdates';

import { complianceKeys } from '../queries';
import { useMemberNames } from '../useMemberNames';
import { pickAdvisor, pickClient, type Client } from './pickers';

const exportSchema = z
  .object({
    client: z.custom<Client | null>(),
    advisorId: z.string().nullable(),
    includesTeamChats: z.boolean(),
    startDate: z.date(),
    endDate: z.date(),
  })
  .refine(({ startDate, endDate }) => differenceInCalendarDays(endDate, startDate) >= 0, {
    path: ['endDate'],
    message: 'Choose a date on or after the first day.',
  });
const DATE_FIELDS = [
  { name: 'startDate', label: 'First day' },
  { name: 'endDate', label: 'Last day' },
] as const;

type ExportValues = z.infer<typeof exportSchema>;

export function NewExportScreen() {
  const queryClient = useQueryClient();
  const [exportId] = useState(randomUUID);
  const [today] = useState(() => new Date());
  const form = useForm<ExportValues>({
    resolver: zodResolver(exportSchema),
    defaultValues: {
      client: null,
      advisorId: null,
      includesTeamChats: false,
      startDate: subYears(today, 1),
      endDate: today,
    },
  });
  const creation = useMutation({
    mutationFn: ({ client, advisorId, includesTeamChats, startDate, endDate }: ExportValues) =>
      createExport({
        body: {
          id: exportId,
          advisorId,
          includesTeamChats: includesTeamChats && !client,
          clientPhone: client?.phone,
          startDate: format(startDate, 'yyyy-MM-dd'),
          endDate: format(endDate, 'yyyy-MM-dd'),
        },
      }),
    onSuccess: () => refetchCachedQueries(queryClient, complianceKeys.exports),
    onError: (error) => showFormError(form, error),
  });
  useFormExit({
    isDirty: form.formState.isDirty,
    isFinished: creation.isSuccess,
    leaveScreen: () => router.replace(`/admin/exports/${exportId}`),
  });

  const createButton = (
    <Button
      label="Create export"
      isBusy={creation.isPending}
      onPress={form.handleSubmit((values) => creation.mutate(values))}
    />
  );
  return (
    <ScrollScreen header={<StackHeader title="New export" />} actions={createButton}>
      <ScopeFields control={form.control} />
      {DATE_FIELDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <DateTimeField
              label={label}
              mode="date"
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      <Text variant="secondary" color="textSecondary">
        You get one ZIP file with messages, attachments, recordings, consent history and the review
        log. Deleted and blocked conversations are included. Days follow your firm’s time zone.
      </Text>
    </ScrollScreen>
  );
}

function ScopeFields({ control }: { control: Control<ExportValues> }) {
  const getMemberName = useMemberNames();
  const client = useController({ control, name: 'client' }).field;
  const advisorId = useController({ control, name: 'advisorId' }).field;
  const teamChats = useController({ control, name: 'includesTeamChats' }).field;

  async function chooseClient() {
    const choice = await pickClient();
    if (choice !== undefined) client.onChange(choice);
  }

  async function chooseAdvisor() {
    const choice = await pickAdvisor(advisorId.value);
    if (choice !== undefined) advisorId.onChange(choice);
  }

  return (
    <Section>
      <SectionRow
        icon={User}
        label="Client"
        value={client.value ? getContactName(client.value) : 'All clients'}
        onPress={chooseClient}
      />
      <SectionRow
        icon={BriefcaseBusiness}
        label="Advisor"
        value={advisorId.value ? getMemberName(advisorId.value) : 'All advisors'}
        onPress={chooseAdvisor}
      />
      {!client.value && (
        <SwitchRow
          icon={MessagesSquare}
          label="Include team chats"
          isOn={teamChats.value}
          onChange={teamChats.onChange}
        />
      )}
    </Section>
  );
}
