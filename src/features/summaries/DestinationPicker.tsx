import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import type { Destination, SummaryDestinationResponse, SummaryResponse } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Layout';
import { ChoiceRow, Section, SectionRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TermHint } from '@/features/reviewTerms/TermHint';
import { toggleSelection } from '@/lib/selection';

import { DESTINATION_LABELS } from './labels';
import { SummaryText } from './SummaryText';

interface DestinationPickerProps {
  summary: SummaryResponse;
  clientName: string;
  onShare(destinations: Destination[]): void;
}

/** The destinations that the user can still choose. The archive is not a choice. */
export function listOpenDestinations(summary: SummaryResponse): SummaryDestinationResponse[] {
  return summary.destinations.filter(
    ({ destination, status }) => destination !== 'archive' && status === null,
  );
}

/** The CRM starts selected, so that filing takes two taps. Texting the client never does. */
export function DestinationPicker({ summary, clientName, onShare }: DestinationPickerProps) {
  const options = listOpenDestinations(summary);
  const [selection, setSelection] = useState<Destination[]>(
    options.some((option) => option.destination === 'crm' && !option.unavailableReason)
      ? ['crm']
      : [],
  );
  const isDraft = summary.status === 'draft';

  return (
    <>
      <Section>
        {options.map(({ destination, unavailableReason }) => (
          <ChoiceRow
            key={destination}
            role="checkbox"
            {...DESTINATION_LABELS[destination]}
            description={
              unavailableReason ??
              (destination === 'crm' ? `Files it under ${clientName}` : `Sends it to ${clientName}`)
            }
            isSelected={selection.includes(destination)}
            disabled={unavailableReason !== null}
            onPress={() => setSelection(toggleSelection(selection, destination))}
          />
        ))}
        {isDraft && (
          <SectionRow
            {...DESTINATION_LABELS.archive}
            value="Always"
            description="Your firm keeps every approved summary"
          />
        )}
      </Section>
      {selection.includes('conversation') && (
        <Card>
          <Text variant="secondary" font="medium" color="textSecondary">
            {clientName} will receive exactly this
          </Text>
          <SummaryText body={summary.body} />
          <TermHint text={summary.body} />
        </Card>
      )}
      <Button
        icon={Check}
        label={getShareLabel(selection, isDraft)}
        disabled={!isDraft && selection.length === 0}
        onPress={() => onShare(selection)}
      />
    </>
  );
}

function getShareLabel(selection: readonly Destination[], isDraft: boolean): string {
  if (selection.includes('conversation'))
    return selection.includes('crm') ? 'Share to CRM and send text' : 'Send text';
  if (selection.includes('crm')) return 'Share to CRM';
  return isDraft ? 'Share to archive' : 'Share';
}
