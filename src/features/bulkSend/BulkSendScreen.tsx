import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import {
  createBulkSend,
  previewBulkSend,
  type BulkSendRequest,
  type BulkSendResponse,
} from '@/api/generated';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { useFormExit } from '@/components/common/useFormExit';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StackHeader } from '@/components/ui/headers';
import { Section, SectionRow } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toasts';
import { getContactName } from '@/features/contacts/contactName';
import { promptSchedule } from '@/features/conversations/scheduling/promptSchedule';
import type { Schedule } from '@/features/conversations/scheduling/sendTimes';
import { pickTemplate } from '@/features/templates/pickTemplate';
import { templatesQuery } from '@/features/templates/queries';
import { formatCount } from '@/lib/text';
import { useIsOffline } from '@/sync/connection';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';

import { BulkPreview, describeSkip } from './BulkPreview';
import { RecipientStep } from './RecipientStep';

type Step = 'chooseRecipients' | 'preview' | 'editRecipients';

interface BulkSendScreenProps {
  initialTemplateId: string;
  initialPhones: string[];
}

export function BulkSendScreen({ initialTemplateId, initialPhones }: BulkSendScreenProps) {
  const isOffline = useIsOffline();
  // One id for the screen, so that no retry after a timeout can text anyone twice.
  const [sendId] = useState(randomUUID);
  const [templateId, setTemplateId] = useState(initialTemplateId);
  const [phones, setPhones] = useState(initialPhones);
  const [step, setStep] = useState<Step>(initialPhones.length > 0 ? 'preview' : 'chooseRecipients');
  const template = useQuery(templatesQuery).data?.find(({ id }) => id === templateId);
  const previewQuery = useQuery({
    queryKey: ['bulkSendPreview', templateId, template?.version, phones],
    queryFn: ({ signal }) => previewBulkSend({ body: { templateId, phones }, signal }),
    ...TEMPORARY_QUERY,
    staleTime: 0,
    enabled: step === 'preview',
  });
  const sending = useMutation({
    mutationFn: (body: BulkSendRequest) => createBulkSend({ body }),
    onSuccess: (result, { scheduledFor }) => showResult(result, Boolean(scheduledFor)),
    onError(error) {
      showToast(getErrorMessage(error), 'error');
      void previewQuery.refetch();
    },
  });
  useFormExit({ isDirty: phones.join() !== initialPhones.join(), isFinished: sending.isSuccess });

  function sendTexts({ texts, templateVersion }: BulkSendResponse, schedule?: Schedule) {
    sending.mutate({
      id: sendId,
      templateId,
      templateVersion,
      // Someone whom the preview skipped stays skipped, even if their details just changed.
      phones: texts.map(({ phone }) => phone),
      scheduledFor: schedule?.sendTime.toISOString(),
      cancelsOnReply: schedule?.cancelsOnReply,
    });
  }

  async function scheduleTexts(preview: BulkSendResponse) {
    const schedule = await promptSchedule(null);
    if (schedule) sendTexts(preview, schedule);
  }

  async function changeTemplate() {
    const chosenTemplate = await pickTemplate();
    if (chosenTemplate) setTemplateId(chosenTemplate.id);
  }

  if (step !== 'preview') {
    return (
      <RecipientStep
        phones={phones}
        isEditing={step === 'editRecipients'}
        onChange={setPhones}
        onContinue={() => setStep('preview')}
      />
    );
  }
  const preview = previewQuery.data;
  const isDisabled = preview?.texts.length === 0 || isOffline || sending.isPending;
  const actions = preview && (
    <ButtonRow>
      <Button
        label="Schedule"
        icon={Clock}
        variant="secondary"
        disabled={isDisabled}
        onPress={() => scheduleTexts(preview)}
      />
      <Button
        label={`Send ${formatCount(preview.texts.length, 'text')}`}
        icon={Send}
        disabled={isDisabled}
        isBusy={sending.isPending}
        onPress={() => sendTexts(preview)}
      />
    </ButtonRow>
  );
  return (
    <ScrollScreen header={<StackHeader title="Send a template" />} actions={actions}>
      <Section>
        <SectionRow
          icon={FileText}
          label="Template"
          value={template?.name}
          onPress={changeTemplate}
        />
        <SectionRow
          icon={Users}
          label="Recipients"
          value={formatCount(phones.length, 'person', 'people')}
          onPress={() => setStep('editRecipients')}
        />
      </Section>
      {preview ? <BulkPreview preview={preview} /> : <QueryPlaceholder query={previewQuery} />}
    </ScrollScreen>
  );
}

/** `skips` are those who became unreachable after the preview. */
function showResult({ texts, skips }: BulkSendResponse, isScheduled: boolean): void {
  const summary = `${isScheduled ? 'Scheduled' : 'Sending'} ${formatCount(texts.length, 'text')}`;
  const notes = skips.map((skip) => `Skipped ${getContactName(skip)}: ${describeSkip(skip)}`);
  showToast([summary, ...notes].join('. '), notes.length > 0 ? 'error' : 'success');
}
