import type { LucideIcon } from 'lucide-react-native';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  cancelCallTransfer,
  cancelMoveToCell,
  completeCallTransfer,
  type CallResponse,
  type CallTransferResponse,
} from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { Card, Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUserId } from '@/features/account/queries';
import { spacing } from '@/theme/tokens';

import { useCallRequest } from './useCallRequest';

/** The transfer or the move to the cell that is in progress. */
export function CallProgress({ call: { id, transfer, cellLeg } }: { call: CallResponse }) {
  const userId = useCurrentUserId();
  if (cellLeg?.status === 'ringing') return <CellProgress callId={id} />;
  if (!transfer) return null;
  if (transfer.fromUserId === userId) return <TransferProgress callId={id} transfer={transfer} />;
  return (
    <Progress
      icon={PhoneForwarded}
      title={`Talking with ${transfer.fromName}`}
      description="The client is on hold until the transfer is completed."
    />
  );
}

function CellProgress({ callId }: { callId: string }) {
  const cancellation = useCallRequest(() => cancelMoveToCell({ path: { call_id: callId } }));
  return (
    <Progress
      icon={Smartphone}
      title="Ringing your cell…"
      description="Answer it and press 1. You stay connected here until then."
    >
      <Button
        label="Cancel"
        variant="secondary"
        isBusy={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
    </Progress>
  );
}

interface TransferProgressProps {
  callId: string;
  transfer: CallTransferResponse;
}

function TransferProgress({ callId, transfer }: TransferProgressProps) {
  const path = { call_id: callId };
  const cancellation = useCallRequest(() => cancelCallTransfer({ path }));
  const completion = useCallRequest(() => completeCallTransfer({ path }));
  const isConsulting = transfer.status !== 'ringing';
  return (
    <Progress
      icon={PhoneForwarded}
      title={isConsulting ? `Talking with ${transfer.toName}` : `Ringing ${transfer.toName}…`}
      description="The client is on hold and can’t hear you."
    >
      <Button
        label="Cancel"
        aria-label="Cancel transfer"
        variant="secondary"
        isBusy={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
      {isConsulting && (
        <Button
          label="Complete"
          aria-label="Complete transfer"
          isBusy={completion.isPending}
          onPress={() => completion.mutate()}
        />
      )}
    </Progress>
  );
}

interface ProgressProps {
  icon: LucideIcon;
  title: string;
  description: string;
  children?: ReactNode;
}

function Progress({ icon, title, description, children }: ProgressProps) {
  return (
    <Card style={styles.card}>
      <View role="alert" style={styles.summary}>
        <Icon icon={icon} color="accentInfo" />
        <Column gap="xs" style={styles.text}>
          <Text font="medium">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        </Column>
      </View>
      {children && <ButtonRow>{children}</ButtonRow>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
