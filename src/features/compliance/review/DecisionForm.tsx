import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  createReviewDecision,
  type FlaggedMessageResponse,
  type ReviewAction,
  type ReviewDecisionRequest,
} from '@/api/generated';
import { showFormError } from '@/components/common/forms';
import { useFormExit } from '@/components/common/useFormExit';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Column } from '@/components/ui/Layout';
import { FormTextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toasts';
import { refetchCachedQueries } from '@/sync/cacheUpdates';

import { complianceKeys } from '../queries';
import { REVIEW_STATUSES } from './labels';

const decisionSchema = z.object({
  note: z.string().trim().max(2000, 'Use at most 2,000 characters.'),
});

export function DecisionForm({ flagged }: { flagged: FlaggedMessageResponse }) {
  const queryClient = useQueryClient();
  const [decisionId] = useState(randomUUID);
  const form = useForm({ resolver: zodResolver(decisionSchema), defaultValues: { note: '' } });
  const decision = useMutation({
    mutationFn: (body: ReviewDecisionRequest) =>
      createReviewDecision({ path: { flagged_message_id: flagged.id }, body }),
    onSuccess({ action }) {
      refetchCachedQueries(queryClient, complianceKeys.reviewQueue);
      showToast(`Message ${REVIEW_STATUSES[action].label.toLowerCase()}`);
    },
    onError: (error) => showFormError(form, error),
  });
  useFormExit({ isDirty: form.formState.isDirty, isFinished: decision.isSuccess });

  const getActionProps = (action: ReviewAction) => ({
    disabled: decision.isPending,
    isBusy: decision.isPending && decision.variables.action === action,
    onPress: form.handleSubmit(({ note }) => decision.mutate({ id: decisionId, action, note })),
  });
  const isEscalated = flagged.status === 'escalated';
  return (
    <Column>
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        hint={isEscalated ? 'Say how it was resolved.' : 'Optional to approve, needed to escalate.'}
        multiline
        style={{ minHeight: 72 }}
      />
      <ButtonRow>
        {!isEscalated && (
          <Button
            label="Escalate"
            icon={TriangleAlert}
            variant="secondaryDanger"
            {...getActionProps('escalated')}
          />
        )}
        <Button label="Approve" icon={Check} {...getActionProps('approved')} />
      </ButtonRow>
    </Column>
  );
}
