import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ApiError } from '@/api/errors';
import { editSummary, type EditSummaryRequest, type SummaryResponse } from '@/api/generated';
import { confirmDiscard, useDiscardConfirmation } from '@/components/common/forms';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormTextField } from '@/components/ui/TextField';

import { useSummaryMutation } from './queries';

const summarySchema = z.object({
  body: z
    .string()
    .trim()
    .min(1, 'Write the summary, or cancel and discard it.')
    .max(6000, 'Use at most 6,000 characters.'),
});

export function SummaryEditor({ summary, onClose }: { summary: SummaryResponse; onClose(): void }) {
  const [initialBody] = useState(summary.body);
  const form = useForm({
    resolver: zodResolver(summarySchema),
    defaultValues: { body: initialBody },
  });
  const saving = useSummaryMutation(summary, (path, body: EditSummaryRequest) =>
    editSummary({ path, body }),
  );
  // The user has been told of the other device's edit, so saving again replaces it.
  const hasConflict = saving.error instanceof ApiError && saving.error.status === 409;
  const previousBody = hasConflict ? summary.body : initialBody;
  const { isDirty } = form.formState;
  useDiscardConfirmation(isDirty);

  async function cancelEditing() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="body"
        label="Summary"
        multiline
        autoFocus
        style={{ minHeight: 240 }}
      />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={cancelEditing} />
        <Button
          label="Save draft"
          isBusy={saving.isPending}
          onPress={form.handleSubmit(({ body }) =>
            saving.mutate({ body, previousBody }, { onSuccess: onClose }),
          )}
        />
      </ButtonRow>
    </>
  );
}
