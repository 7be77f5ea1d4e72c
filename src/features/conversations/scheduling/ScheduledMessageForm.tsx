import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  editScheduledMessage,
  type EditScheduledMessageRequest,
  type MessageResponse,
} from '@/api/generated';
import { showFormError } from '@/components/common/forms';
import { ScrollScreen } from '@/components/common/Screen';
import { useFormExit } from '@/components/common/useFormExit';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/TextField';
import { TermHint } from '@/features/reviewTerms/TermHint';
import { MAX_BODY_LENGTH } from '@/features/templates/variables';
import { countCharacters, formatCount } from '@/lib/text';

import { cacheMessage } from '../cache';
import { ScheduleFields } from './ScheduleFields';
import { findSendTimeError } from './sendTimes';
import { useCancelScheduledMessage } from './useCancelScheduledMessage';

const editSchema = z.object({
  body: z
    .string()
    .trim()
    .refine(
      (body) => countCharacters(body) <= MAX_BODY_LENGTH,
      `Use at most ${formatCount(MAX_BODY_LENGTH, 'character')}.`,
    ),
  schedule: z.object({ sendTime: z.date(), cancelsOnReply: z.boolean() }),
});

interface ScheduledMessageFormProps {
  header: ReactNode;
  message: MessageResponse;
  scheduledFor: string;
}

export function ScheduledMessageForm({ header, message, scheduledFor }: ScheduledMessageFormProps) {
  const queryClient = useQueryClient();
  const { cancellation, confirmCancellation } = useCancelScheduledMessage(message.id);
  const form = useForm({
    resolver: zodResolver(editSchema),
    defaultValues: {
      body: message.body,
      schedule: { sendTime: new Date(scheduledFor), cancelsOnReply: message.cancelsOnReply },
    },
  });
  const editedBody = useWatch({ control: form.control, name: 'body' });
  const saving = useMutation({
    mutationFn: (body: EditScheduledMessageRequest) =>
      editScheduledMessage({ path: { message_id: message.id }, body }),
    onSuccess: (savedMessage) => cacheMessage(queryClient, savedMessage),
    onError: (error) => showFormError(form, error),
  });

  const isFinished = saving.isSuccess || cancellation.isSuccess;
  const isScheduled = message.status === 'scheduled';
  useFormExit({ isDirty: form.formState.isDirty, isFinished });

  function saveEdits({ body, schedule: { sendTime, cancelsOnReply } }: z.infer<typeof editSchema>) {
    // An unchanged time stays valid during its last two minutes.
    if (sendTime.getTime() === Date.parse(scheduledFor))
      return saving.mutate({ body, scheduledFor, cancelsOnReply });
    const sendTimeError = findSendTimeError(sendTime, null);
    if (sendTimeError) form.setError('schedule', { message: sendTimeError });
    else saving.mutate({ body, scheduledFor: sendTime.toISOString(), cancelsOnReply });
  }

  const saveButton = (
    <Button
      label="Save"
      disabled={!isScheduled}
      isBusy={saving.isPending}
      onPress={form.handleSubmit(saveEdits)}
    />
  );
  const attachmentCount = message.attachments.length;
  return (
    <ScrollScreen header={header} actions={saveButton}>
      {!isScheduled && !isFinished && (
        <Banner
          icon={Clock}
          color="accentWarning"
          title={`This message ${message.status === 'canceled' ? 'was canceled' : 'has gone out'} and can’t be changed.`}
        />
      )}
      <FormTextField
        control={form.control}
        name="body"
        label="Message"
        hint={
          attachmentCount > 0
            ? `Goes out with ${formatCount(attachmentCount, 'attachment')}.`
            : undefined
        }
        multiline
      />
      <TermHint text={editedBody} />
      <Controller
        control={form.control}
        name="schedule"
        render={({ field, fieldState }) => (
          <ScheduleFields
            schedule={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Button
        label="Cancel message"
        variant="secondaryDanger"
        disabled={!isScheduled}
        isBusy={cancellation.isPending}
        onPress={confirmCancellation}
      />
    </ScrollScreen>
  );
}
