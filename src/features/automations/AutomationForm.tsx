import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  createAutomation,
  deleteAutomation,
  updateAutomation,
  type AutomationResponse,
  type AutomationType,
} from '@/api/generated';
import { showFormError } from '@/components/common/forms';
import { ScrollScreen } from '@/components/common/Screen';
import { useFormExit } from '@/components/common/useFormExit';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toasts';
import { TemplatePreview } from '@/features/templates/TemplatePreview';
import { templatesQuery } from '@/features/templates/queries';

import { AutomationFields } from './AutomationFields';
import {
  automationSchema,
  getAutomationValues,
  type ParsedAutomationValues,
} from './automationSchema';
import { RecipientPreview } from './RecipientPreview';
import { SkippedContacts } from './SkippedContacts';
import { cacheAutomation, removeCachedAutomation } from './sync';

interface AutomationFormProps {
  header: ReactNode;
  type: AutomationType;
  /** Undefined until the user has saved one of this type. */
  automation?: AutomationResponse;
}

export function AutomationForm({ header, type, automation }: AutomationFormProps) {
  const queryClient = useQueryClient();
  const [newId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(automationSchema),
    defaultValues: getAutomationValues(automation),
  });
  const values = useWatch({ control: form.control });
  const settings = automationSchema.safeParse(values).data;
  const template = useQuery(templatesQuery).data?.find(({ id }) => id === values.templateId);

  const saving = useMutation({
    mutationFn: (body: ParsedAutomationValues) =>
      automation
        ? updateAutomation({ path: { automation_id: automation.id }, body })
        : createAutomation({ body: { ...body, id: newId, type } }),
    onSuccess(savedAutomation) {
      cacheAutomation(queryClient, savedAutomation);
      showToast('Automation saved');
    },
    onError: (error) => showFormError(form, error),
  });
  const deletion = useMutation({
    mutationFn: (id: string) => deleteAutomation({ path: { automation_id: id } }),
    onSuccess(_result, id) {
      removeCachedAutomation(queryClient, id);
      showToast('Automation deleted');
    },
  });
  const isFinished = saving.isSuccess || deletion.isSuccess;
  useFormExit({ isDirty: form.formState.isDirty, isFinished });

  async function confirmDeletion(id: string) {
    const isConfirmed = await confirmAction({
      title: 'Delete this automation?',
      message: 'It sends nothing more. Its template and the texts it sent stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  const saveButton = (
    <Button
      label="Save"
      isBusy={saving.isPending}
      onPress={form.handleSubmit((body) => saving.mutate(body))}
    />
  );
  return (
    <ScrollScreen header={header} actions={saveButton}>
      <AutomationFields type={type} control={form.control} templateName={template?.name} />
      {template && <TemplatePreview body={template.body} />}
      {type !== 'business_hours_reply' && settings && (
        <RecipientPreview draft={{ ...settings, type }} />
      )}
      {automation && automation.skippedCount > 0 && (
        <SkippedContacts automationId={automation.id} />
      )}
      {automation && (
        <Button
          label="Delete automation"
          variant="secondaryDanger"
          isBusy={deletion.isPending}
          onPress={() => confirmDeletion(automation.id)}
        />
      )}
    </ScrollScreen>
  );
}
