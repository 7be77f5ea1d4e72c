import type { LucideIcon } from 'lucide-react-native';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  cancelCallTransfer,
  cancelMoveToCell,
  completeCallTransfer,
  type CallResponse,
  type CallTransferResponse,
} from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { Card, Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUserId } from '@/features/account/queries';
import { spacing } from '@/theme/tokens';

import { useCallRequest } from './useCallRequest';

const FAILURE_DURATION_MS = 10_000;

type Attempt = 'cell' | 'transfer';

/** A transfer or a move to the cell: while it is in progress, and after it has failed. */
export function CallProgress({ call }: { call: CallResponse }) {
  const userId = useCurrentUserId();
  const { id, transfer, cellLeg } = call;
  const attempt = findPendingAttempt(call);
  // The server keeps both kinds of failure, and only the later one is news.
  const [lastAttempt, setLastAttempt] = useState<Attempt>(transfer ? 'transfer' : 'cell');
  if (attempt && attempt !== lastAttempt) setLastAttempt(attempt);
  if (attempt === 'cell') return <CellProgress callId={id} />;
  if (attempt === 'transfer' && transfer) {
    if (transfer.fromUserId === userId) return <TransferProgress callId={id} transfer={transfer} />;
    return (
      <Progress
        icon={PhoneForwarded}
        title={`Talking with ${transfer.fromName}`}
        description="The client is on hold until the transfer is completed."
      />
    );
  }
  const failedLeg = lastAttempt === 'cell' ? cellLeg : transfer;
  // A leg that was hung up is one that the user canceled, which needs no explanation.
  if (!failedLeg || failedLeg.endReason === 'hung_up') return null;
  return (
    <Failure
      title={
        'toName' in failedLeg
          ? `${failedLeg.toName} didn’t take the call`
          : 'Your cell didn’t answer'
      }
    />
  );
}

export function findPendingAttempt({ cellLeg, transfer }: CallResponse): Attempt | undefined {
  if (cellLeg?.status === 'ringing') return 'cell';
  return transfer && transfer.status !== 'ended' ? 'transfer' : undefined;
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

function Failure({ title }: { title: string }) {
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), FAILURE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <Banner
      icon={PhoneMissed}
      color="accentWarning"
      title={title}
      description="You’re still on the call."
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
