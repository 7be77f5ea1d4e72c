import { useMutation } from '@tanstack/react-query';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Grip from 'lucide-react-native/icons/grip';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { setCallRecording } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { useCallController } from '../session/context';
import type { CurrentCall } from '../session/currentCall';
import { canChangeCall, hasPendingHandoff } from './callStatus';
import { RoundButton } from './RoundButton';
import { useCallRequest } from './useCallRequest';

interface CallControlsProps {
  current: CurrentCall;
  onOpenKeypad(): void;
  onOpenTransfer(): void;
}

export function CallControls({ current, onOpenKeypad, onOpenTransfer }: CallControlsProps) {
  const controller = useCallController();
  const { id, call, isMuted, isSpeakerOn } = current;
  const hold = useMutation({ mutationFn: (isOn: boolean) => controller.setHeld(id, isOn) });
  const isLocked = !canChangeCall(current);
  const isHolding = call?.state === 'on_hold' && !call.isHeldByOtherParty;
  const isInternal = call?.direction === 'internal';
  const muteButton = (
    <RoundButton
      icon={MicOff}
      label={isMuted ? 'Unmute' : 'Mute'}
      isOn={isMuted}
      onPress={() => controller.setMuted(!isMuted)}
    />
  );
  const speakerButton = (
    <RoundButton
      icon={Volume2}
      label={isSpeakerOn ? 'Speaker on' : 'Speaker'}
      isOn={isSpeakerOn}
      onPress={() => controller.setSpeaker(!isSpeakerOn)}
    />
  );
  // One row, so that the handoff's card fits on a small phone and with large text.
  if (hasPendingHandoff(current)) {
    return (
      <View style={styles.row}>
        {muteButton}
        {speakerButton}
      </View>
    );
  }
  return (
    <Column gap="xl">
      <View style={styles.row}>
        {muteButton}
        <RoundButton
          icon={Grip}
          label="Keypad"
          disabled={isLocked || isInternal}
          onPress={onOpenKeypad}
        />
        {speakerButton}
      </View>
      <View style={styles.row}>
        <RoundButton
          icon={Pause}
          label={isHolding ? 'Resume' : 'Hold'}
          isOn={isHolding}
          disabled={isLocked || hold.isPending || call?.isHeldByOtherParty}
          onPress={() => hold.mutate(!isHolding)}
        />
        <RecordButton callId={id} isRecording={call?.isRecording === true} disabled={isLocked} />
        <RoundButton
          icon={PhoneForwarded}
          label="Transfer"
          disabled={isLocked || isInternal}
          onPress={onOpenTransfer}
        />
      </View>
    </Column>
  );
}

interface RecordButtonProps {
  callId: string;
  isRecording: boolean;
  disabled: boolean;
}

function RecordButton({ callId, isRecording, disabled }: RecordButtonProps) {
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const recording = useCallRequest((isOn: boolean) =>
    setCallRecording({ path: { call_id: callId }, body: { isOn } }),
  );

  function startRecording() {
    setIsDisclosureOpen(false);
    recording.mutate(true);
  }

  return (
    <>
      <RoundButton
        icon={CircleDot}
        label={isRecording ? 'Stop recording' : 'Record'}
        isOn={isRecording}
        disabled={disabled || recording.isPending}
        onPress={() => (isRecording ? recording.mutate(false) : setIsDisclosureOpen(true))}
      />
      <Sheet
        isOpen={isDisclosureOpen}
        title="Record this call?"
        onClose={() => setIsDisclosureOpen(false)}
      >
        <Text color="textSecondary">
          Everyone on the call hears an announcement that it’s being recorded, including anyone who
          joins later. The recording goes to your firm’s archive.
        </Text>
        <Button icon={CircleDot} label="Start recording" onPress={startRecording} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'flex-start' } });
