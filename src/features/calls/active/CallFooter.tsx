import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { cancelCallTransfer, cancelMoveToCell, moveCallToCell } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { currentUserQuery, useCurrentUserId } from '@/features/account/queries';
import { playHaptic } from '@/lib/haptics';
import { radius, spacing } from '@/theme/tokens';
import { ColorSchemeContext } from '@/theme/useColors';

import { CallButton } from '../CallButton';
import { isCallable } from '../labels';
import { useCallController } from '../session/context';
import type { CurrentCall } from '../session/currentCall';
import { useMicrophoneCheck } from '../useMicrophoneCheck';
import { canChangeCall, hasPendingHandoff } from './callStatus';
import { RoundButton } from './RoundButton';
import { useCallRequest } from './useCallRequest';

interface CallFooterProps {
  current: CurrentCall;
  /** Set while the keypad is open. */
  onCloseKeypad?(): void;
}

/** The actions that stay in reach while the rest of the screen scrolls. */
export function CallFooter({ current, onCloseKeypad }: CallFooterProps) {
  const controller = useCallController();
  const { phase, party, outcome } = current;

  function endCall() {
    playHaptic('warning');
    controller.hangUp();
  }

  if (phase === 'incoming' || phase === 'disconnected') {
    return <JoinButtons isIncoming={phase === 'incoming'} />;
  }
  if (phase === 'ended') {
    if (!outcome?.isFailure) return null;
    return (
      <Row gap="md" style={styles.footer}>
        <Button
          label="Close"
          variant="secondary"
          onPress={() => controller.dismissOutcome()}
          style={styles.pill}
        />
        {isCallable(party) && <CallButton party={party} label="Call again" style={styles.pill} />}
      </Row>
    );
  }
  return (
    <Row gap="md" style={styles.footer}>
      {onCloseKeypad ? (
        <Button
          label="Hide keypad"
          variant="secondary"
          onPress={onCloseKeypad}
          style={styles.pill}
        />
      ) : hasPendingHandoff(current) ? (
        <CancelHandoffButton current={current} />
      ) : (
        <MoveToCellButton current={current} />
      )}
      {/* The light theme's red, which is the one that people know from a phone. */}
      <ColorSchemeContext value="light">
        <Button
          icon={PhoneOff}
          label="End call"
          variant="danger"
          onPress={endCall}
          style={styles.pill}
        />
      </ColorSchemeContext>
    </Row>
  );
}

function JoinButtons({ isIncoming }: { isIncoming: boolean }) {
  const controller = useCallController();
  const checkMicrophone = useMicrophoneCheck();

  async function joinCall() {
    if (await checkMicrophone()) controller.joinCall();
  }

  return (
    <View style={styles.joinButtons}>
      <RoundButton
        icon={PhoneOff}
        label={isIncoming ? 'Decline' : 'End call'}
        accent="accentDanger"
        onPress={() => controller.hangUp()}
      />
      <RoundButton
        icon={Phone}
        label={isIncoming ? 'Answer' : 'Rejoin'}
        accent="accentSuccess"
        onPress={joinCall}
      />
    </View>
  );
}

/** It replaces Move to cell, so that a double tap there cannot land on End call. */
function CancelHandoffButton({ current: { id, call } }: { current: CurrentCall }) {
  const userId = useCurrentUserId();
  const isMoving = call?.cellLeg?.status === 'ringing';
  const cancelHandoff = isMoving ? cancelMoveToCell : cancelCallTransfer;
  const cancellation = useCallRequest(() => cancelHandoff({ path: { call_id: id } }));
  if (!isMoving && call?.transfer?.fromUserId !== userId) return null;
  return (
    <Button
      label={isMoving ? 'Cancel move' : 'Cancel transfer'}
      variant="secondary"
      disabled={cancellation.isPending}
      onPress={() => cancellation.mutate()}
      style={styles.pill}
    />
  );
}

function MoveToCellButton({ current }: { current: CurrentCall }) {
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const needsCellNumber = useQuery(currentUserQuery).data?.cellNumber === null;
  const move = useCallRequest(() => moveCallToCell({ path: { call_id: current.id } }));

  function openCellNumberSettings() {
    setIsSetupOpen(false);
    router.push('/settings/cell-number');
  }

  return (
    <>
      <Button
        icon={Smartphone}
        label="Move to cell"
        variant="secondary"
        isBusy={move.isPending}
        disabled={!canChangeCall(current)}
        onPress={() => (needsCellNumber ? setIsSetupOpen(true) : move.mutate())}
        style={styles.pill}
      />
      <Sheet
        isOpen={isSetupOpen}
        title="Verify your cell number"
        onClose={() => setIsSetupOpen(false)}
      >
        <Text color="textSecondary">
          Calls can only move to a number that you’ve verified. You stay on this call while you add
          it.
        </Text>
        <Button label="Add cell number" onPress={openCellNumberSettings} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, rowGap: spacing.sm },
  pill: { flexGrow: 1, minHeight: 56, paddingHorizontal: spacing.md, borderRadius: radius.pill },
  joinButtons: { flexDirection: 'row', padding: spacing.xl },
});
