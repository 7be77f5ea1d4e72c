import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  createTemplate,
  deleteTemplate,
  updateTemplate,
  type TemplateResponse,
} from '@/api/generated';
import { showFormError } from '@/components/common/forms';
import { ScrollScreen } from '@/components/common/Screen';
import { useFormExit } from '@/components/common/useFormExit';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/dialogs';
import { StackHeader } from '@/components/ui/headers';
import { Section, SwitchRow } from '@/components/ui/Section';
import { FormTextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toasts';
import { countCharacters } from '@/lib/text';

import { SendToContactsButton } from './SendToContactsButton';
import { cacheTemplate, removeCachedTemplate } from './sync';
import { TemplateBodyField } from './TemplateBodyField';
import { TemplatePreview } from './TemplatePreview';
import { findUnknownVariable, MAX_BODY_LENGTH } from './variables';

const nameSchema = z.string().trim().max(120, 'Use at most 120 characters.');
const templateSchema = z.object({
  name: nameSchema.min(1, 'Give the template a name.'),
  body: z
    .string()
    .trim()
    .min(1, 'Write the message.')
    .refine((body) => countCharacters(body) <= MAX_BODY_LENGTH, 'Shorten the message.')
    .refine((body) => !findUnknownVariable(body), {
      error: ({ input }) => `${findUnknownVariable(String(input))} isn’t a variable.`,
    }),
  isShared: z.boolean(),
  approvedName: nameSchema,
});

interface TemplateFormProps {
  /** Undefined for a new template. */
  template?: TemplateResponse;
  isAdmin: boolean;
  /** For a new template. */
  isInitiallyShared?: boolean;
  onSaved?(template: TemplateResponse): void;
}

export function TemplateForm({
  template,
  isAdmin,
  isInitiallyShared = false,
  onSaved,
}: TemplateFormProps) {
  const queryClient = useQueryClient();
  const [newId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(templateSchema),
    defaultValues: {
      name: template?.name ?? '',
      body: template?.body ?? '',
      isShared: template ? template.scope === 'team' : isInitiallyShared,
      approvedName: template?.approvedName ?? '',
    },
  });
  const [body, isShared] = useWatch({ control: form.control, name: ['body', 'isShared'] });

  const saving = useMutation({
    mutationFn({ isShared, approvedName, ...values }: z.infer<typeof templateSchema>) {
      const content = { ...values, approvedName: (isShared && approvedName) || null };
      return template
        ? updateTemplate({ path: { template_id: template.id }, body: content })
        : createTemplate({
            body: { ...content, id: newId, scope: isShared ? 'team' : 'personal' },
          });
    },
    onSuccess(savedTemplate) {
      cacheTemplate(queryClient, savedTemplate);
      onSaved?.(savedTemplate);
      showToast('Template saved');
    },
    onError: (error) => showFormError(form, error),
  });
  const deletion = useMutation({
    mutationFn: (templateId: string) => deleteTemplate({ path: { template_id: templateId } }),
    onSuccess(_result, templateId) {
      removeCachedTemplate(queryClient, templateId);
      showToast('Template deleted');
    },
  });

  const isFinished = saving.isSuccess || deletion.isSuccess;
  const { isDirty } = form.formState;
  useFormExit({ isDirty, isFinished });

  async function confirmDeletion({ id, name, scope }: TemplateResponse) {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message: `${scope === 'team' ? 'Your whole team loses it. ' : ''}Sent and scheduled messages stay as they are.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  const header = (
    <StackHeader
      title={template ? 'Edit template' : 'New template'}
      actions={
        template && <SendToContactsButton templateId={template.id} hasUnsavedEdits={isDirty} />
      }
    />
  );
  const saveButton = (
    <Button
      label="Save"
      isBusy={saving.isPending}
      onPress={form.handleSubmit((values) => saving.mutate(values))}
    />
  );
  return (
    <ScrollScreen header={header} actions={saveButton}>
      <FormTextField control={form.control} name="name" label="Name" placeholder="Annual review" />
      <Controller
        control={form.control}
        name="body"
        render={({ field, fieldState }) => (
          <TemplateBodyField
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <TemplatePreview body={body} />
      {isAdmin && !template && (
        <Section>
          <SwitchRow
            label="Share with the team"
            description="Everyone can send it, and admins can change it."
            isOn={isShared}
            onChange={(isOn) => form.setValue('isShared', isOn, { shouldDirty: true })}
          />
        </Section>
      )}
      {isShared && (
        <FormTextField
          control={form.control}
          name="approvedName"
          label="Approved name on the chat network"
          hint="Optional. The name under which the network approved this exact wording. Advisors can then send it outside the 24-hour window."
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {template && (
        <Button
          label="Delete template"
          variant="secondaryDanger"
          isBusy={deletion.isPending}
          onPress={() => confirmDeletion(template)}
        />
      )}
    </ScrollScreen>
  );
}
