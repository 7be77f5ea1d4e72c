import { useMutation, useQueryClient } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';

import {
  setReceptionistMessageHandled,
  type ReceptionistMessageResponse,
  type ReceptionistMessageStatus,
} from '@/api/generated';
import { Badge, StatusLabel } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card, Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import { Touchable } from '@/components/ui/Touchable';
import { getPartyName } from '@/features/calls/labels';
import { usePlaceCall } from '@/features/calls/usePlaceCall';
import { formatListTime } from '@/lib/dates';
import { formatPhoneNumber } from '@/lib/phoneNumbers';

import { cacheReceptionistMessage } from './sync';

const MISSING_REASONS: Record<ReceptionistMessageStatus, string | null> = {
  ready: null,
  processing: 'Writing down the message…',
  empty: 'Hung up without leaving a message.',
  audio_only: 'There’s no transcript. Listen to the recording.',
};

interface MessageCardProps {
  message: ReceptionistMessageResponse;
  /** Opens the recording and transcript. Omitted on the screen that shows them. */
  onOpen?(): void;
}

export function MessageCard({ message, onOpen }: MessageCardProps) {
  const queryClient = useQueryClient();
  const { placeCall, isDisabled } = usePlaceCall();
  const { id, callerName, callbackNumber, handled } = message;
  const marking = useMutation({
    mutationFn: () =>
      setReceptionistMessageHandled({
        path: { receptionist_message_id: id },
        body: { handled: !handled },
      }),
    onSuccess(saved) {
      cacheReceptionistMessage(queryClient, saved);
      if (saved.handled) showToast('Marked handled. It stays under Messages.');
    },
  });
  return (
    <Card>
      {onOpen ? (
        <Touchable onPress={onOpen}>
          <Column gap="sm">
            <MessageFields message={message} />
            {message.status !== 'empty' && (
              <StatusLabel
                icon={CirclePlay}
                label={message.status === 'audio_only' ? 'Recording' : 'Recording and transcript'}
                color="accentInfo"
              />
            )}
          </Column>
        </Touchable>
      ) : (
        <MessageFields message={message} />
      )}
      <ButtonRow>
        {callbackNumber !== null && (
          <Button
            icon={Phone}
            label="Call back"
            variant={handled ? 'secondary' : 'primary'}
            disabled={isDisabled}
            onPress={() => placeCall({ phone: callbackNumber, name: callerName })}
          />
        )}
        <Button
          icon={handled ? Undo2 : Check}
          label={handled ? 'Reopen' : 'Mark handled'}
          variant="secondary"
          isBusy={marking.isPending}
          onPress={() => marking.mutate()}
        />
      </ButtonRow>
    </Card>
  );
}

function MessageFields({ message }: { message: ReceptionistMessageResponse }) {
  const { callerName, callerNumber, callbackNumber, urgency, status } = message;
  const missingReason = MISSING_REASONS[status];
  // Without a name, the card's title is already the caller's number.
  const titleNumber = callerName ? null : callerNumber;
  return (
    <Column gap="sm">
      <Row>
        <Badge icon={Sparkles} label="Receptionist" color="accentAi" />
        {urgency === 'high' && <Badge icon={TriangleAlert} label="Urgent" color="accentDanger" />}
        {urgency === 'low' && <Badge icon={Clock} label="No rush" />}
        {message.handled && <Badge icon={Check} label="Handled" color="accentSuccess" />}
      </Row>
      <Column gap="xs">
        <Row justify="space-between">
          <Text font="semibold" style={styles.name}>
            {getPartyName({ name: callerName, phone: callerNumber })}
          </Text>
          <Text variant="caption" font="mono" color="textSecondary">
            {formatListTime(message.receivedAt)}
          </Text>
        </Row>
        <Text variant="secondary" color={missingReason ? 'textSecondary' : 'textPrimary'}>
          {missingReason ?? message.reason}
        </Text>
        {callbackNumber && callbackNumber !== titleNumber && (
          <LabeledNumber label="Call back on" phone={callbackNumber} />
        )}
        {callerNumber && !titleNumber && callerNumber !== callbackNumber && (
          <LabeledNumber label="Called from" phone={callerNumber} />
        )}
      </Column>
    </Column>
  );
}

function LabeledNumber({ label, phone }: { label: string; phone: string }) {
  return (
    <Row>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <Text variant="secondary" font="mono">
        {formatPhoneNumber(phone)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
