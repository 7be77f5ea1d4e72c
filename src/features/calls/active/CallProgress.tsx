import type { LucideIcon } from 'lucide-react-native';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  cancelCallTransfer,
  cancelMoveToCell,
  completeCallTransfer,
  type CallResponse,
  type CallTransferResponse,
} from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useCurrentUserId } from '@/features/account/queries';
import { spacing } from '@/theme/tokens';

import { useCallRequest } from './useCallRequest';

/** A transfer or a move to the cell: while it is in progress, and after it has failed. */
export function CallProgress({ call }: { call: CallResponse }) {
  const userId = useCurrentUserId();
  const { id, transfer, cellLeg } = call;
  if (cellLeg?.status === 'ringing') return <CellProgress callId={id} />;
  if (transfer && transfer.status !== 'ended') {
    if (transfer.fromUserId === userId) return <TransferProgress callId={id} transfer={transfer} />;
    return (
      <Progress
        icon={PhoneForwarded}
        title={`Talking with ${transfer.fromName}`}
        description="The client is on hold until the transfer is completed."
      />
    );
  }
  // A leg that was hung up is one that the user canceled, which needs no explanation.
  if (cellLeg && cellLeg.endReason !== 'hung_up')
    return <Failure title="Your cell didn’t answer" />;
  if (transfer && transfer.endReason !== 'hung_up') {
    return <Failure title={`${transfer.toName} didn’t take the call`} />;
  }
  return null;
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
        style={styles.action}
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
        style={styles.action}
      />
      {isConsulting && (
        <Button
          label="Complete"
          aria-label="Complete transfer"
          isBusy={completion.isPending}
          onPress={() => completion.mutate()}
          style={styles.action}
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

function Progress({ children, ...props }: ProgressProps) {
  return (
    <Banner color="accentInfo" style={styles.banner} {...props}>
      {children && <Row style={styles.actions}>{children}</Row>}
    </Banner>
  );
}

function Failure({ title }: { title: string }) {
  return (
    <Banner
      icon={PhoneMissed}
      color="accentWarning"
      title={title}
      description="You’re still on the call."
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.md },
  actions: { marginTop: spacing.sm },
  action: { flexGrow: 1 },
});
