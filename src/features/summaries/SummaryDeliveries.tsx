import { randomUUID } from 'expo-crypto';
import { StyleSheet } from 'react-native';

import {
  retrySummaryDelivery,
  type DeliveryStatus,
  type Destination,
  type SummaryResponse,
} from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { DELIVERY_LABELS, DESTINATION_LABELS } from './labels';
import { useSummaryMutation } from './queries';

const FAILURE_EXPLANATIONS: Record<Destination, string> = {
  crm: 'The CRM didn’t accept the note.',
  archive: 'Your administrator has been alerted and can send it again.',
  conversation: 'Delivery wasn’t confirmed. The client may already have this text.',
};

export function SummaryDeliveries({ summary }: { summary: SummaryResponse }) {
  const colors = useColors();
  return (
    <Column style={[styles.list, { borderTopColor: colors.separator }]}>
      {summary.destinations.map(
        ({ destination, status }) =>
          status && (
            <Delivery
              key={destination}
              summary={summary}
              destination={destination}
              status={status}
            />
          ),
      )}
    </Column>
  );
}

interface DeliveryProps {
  summary: SummaryResponse;
  destination: Destination;
  status: DeliveryStatus;
}

function Delivery({ summary, destination, status }: DeliveryProps) {
  const { label, icon } = DESTINATION_LABELS[destination];
  // The server retries only a failed delivery, so a repeated request sends nothing twice.
  const retrying = useSummaryMutation(summary, (path) =>
    retrySummaryDelivery({ path, body: { id: randomUUID(), destination } }),
  );
  return (
    <Column gap="sm">
      <Row accessible justify="space-between">
        <Row>
          <Icon icon={icon} size={16} color="textSecondary" />
          <Text variant="secondary">{label}</Text>
        </Row>
        <StatusLabel {...DELIVERY_LABELS[status]} />
      </Row>
      {status === 'failed' && (
        <Text variant="caption" color="textSecondary">
          {FAILURE_EXPLANATIONS[destination]}
        </Text>
      )}
      {status === 'failed' && destination !== 'archive' && (
        <Button
          label="Retry"
          aria-label={`Retry ${label}`}
          variant="secondary"
          isBusy={retrying.isPending}
          onPress={() => retrying.mutate()}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: spacing.md, borderTopWidth: 1 } });
