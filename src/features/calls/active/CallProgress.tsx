import type { LucideIcon } from 'lucide-react-native';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { completeCallTransfer, type CallResponse } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card, Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUserId } from '@/features/account/queries';
import { spacing } from '@/theme/tokens';

import { useCallRequest } from './useCallRequest';

/** The transfer or the move to the cell that is in progress. */
export function CallProgress({ call: { id, transfer, cellLeg } }: { call: CallResponse }) {
  const userId = useCurrentUserId();
  const completion = useCallRequest(() => completeCallTransfer({ path: { call_id: id } }));
  if (cellLeg?.status === 'ringing') {
    return (
      <ProgressCard
        icon={Smartphone}
        title="Ringing your cell…"
        description="Answer it and press 1. You stay connected here until then."
      />
    );
  }
  if (!transfer) return null;
  if (transfer.fromUserId !== userId) {
    return (
      <ProgressCard
        icon={PhoneForwarded}
        title={`Talking with ${transfer.fromName}`}
        description="The client is on hold until the transfer is completed."
      />
    );
  }
  const isConsulting = transfer.status !== 'ringing';
  return (
    <ProgressCard
      icon={PhoneForwarded}
      title={isConsulting ? `Talking with ${transfer.toName}` : `Ringing ${transfer.toName}…`}
      description="The client is on hold and can’t hear you."
    >
      {isConsulting && (
        <Button
          label="Complete transfer"
          isBusy={completion.isPending}
          onPress={() => completion.mutate()}
        />
      )}
    </ProgressCard>
  );
}

interface ProgressCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  children?: ReactNode;
}

function ProgressCard({ icon, title, description, children }: ProgressCardProps) {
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
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
