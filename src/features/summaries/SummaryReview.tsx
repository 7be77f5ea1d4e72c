import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import {
  approveSummary,
  discardSummary,
  type ApproveSummaryRequest,
  type Destination,
  type SummaryResponse,
} from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { confirmAction, showDialog } from '@/components/ui/dialogs';
import { Column } from '@/components/ui/Layout';
import { playHaptic } from '@/lib/haptics';
import { useIsOffline } from '@/sync/connection';

import { DestinationPicker, listOpenDestinations } from './DestinationPicker';
import { useSummaryMutation } from './queries';
import { SummaryDeliveries } from './SummaryDeliveries';
import { SummaryEditor } from './SummaryEditor';
import { SummaryText } from './SummaryText';

interface SummaryReviewProps {
  summary: SummaryResponse;
  clientName: string;
}

/** A summary that has text: a draft with its actions, or an approved one with its deliveries. */
export function SummaryReview({ summary, clientName }: SummaryReviewProps) {
  const [isEditing, setIsEditing] = useState(false);
  const approval = useSummaryMutation(summary, (path, body: ApproveSummaryRequest) =>
    approveSummary({ path, body }),
  );
  const discarding = useSummaryMutation(summary, (path) => discardSummary({ path }));
  const isDisabled = useIsOffline() || approval.isPending || discarding.isPending;
  const isDraft = summary.status === 'draft';

  async function shareSummary() {
    const title = isDraft ? 'Approve & Share' : 'Share summary';
    const destinations = await showDialog<Destination[]>(title, (close) => (
      <DestinationPicker summary={summary} clientName={clientName} onShare={close} />
    ));
    if (!destinations) return;
    playHaptic('selection');
    // The text from before the sheet opened, so that a later edit elsewhere is not approved unseen.
    approval.mutate({ body: summary.body, destinations });
  }

  async function confirmDiscarding() {
    const isConfirmed = await confirmAction({
      title: 'Discard this summary?',
      message:
        'Its text is deleted for good. The recording and transcript stay, and the archive notes that you discarded it.',
      confirmLabel: 'Discard summary',
      isDestructive: true,
    });
    if (isConfirmed) discarding.mutate();
  }

  if (isEditing) return <SummaryEditor summary={summary} onClose={() => setIsEditing(false)} />;
  if (!isDraft) {
    const canShareMore = listOpenDestinations(summary).some((option) => !option.unavailableReason);
    return (
      <>
        <SummaryText body={summary.body} />
        <SummaryDeliveries summary={summary} />
        {canShareMore && (
          <Button
            label="Share elsewhere"
            variant="secondary"
            isBusy={approval.isPending}
            disabled={isDisabled}
            onPress={shareSummary}
          />
        )}
      </>
    );
  }
  return (
    <>
      <SummaryText body={summary.body} />
      <StatusLabel icon={Lock} label="Only you can see this until you approve it." />
      <Column gap="sm">
        <Button
          icon={Check}
          label="Approve & Share"
          isBusy={approval.isPending}
          disabled={isDisabled}
          onPress={shareSummary}
        />
        <ButtonRow>
          <Button
            label="Edit"
            variant="secondary"
            disabled={isDisabled}
            onPress={() => setIsEditing(true)}
          />
          <Button
            label="Discard"
            variant="secondaryDanger"
            isBusy={discarding.isPending}
            disabled={isDisabled}
            onPress={confirmDiscarding}
          />
        </ButtonRow>
      </Column>
    </>
  );
}
