import CircleDot from 'lucide-react-native/icons/circle-dot';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { CallResponse } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, StatusLabel } from '@/components/ui/Badge';
import { showMenu } from '@/components/ui/dialogs';
import { ListRow } from '@/components/ui/ListRow';
import { useStartConversation } from '@/features/conversations/useStartConversation';
import { SUMMARY_BADGES } from '@/features/summaries/labels';
import { formatTime } from '@/lib/dates';

import { getCallParty, getCallResult, getCallTitle, isCallable } from '../labels';
import { openCall } from '../navigation';
import { usePlaceCall } from '../usePlaceCall';

export function CallRow({ call }: { call: CallResponse }) {
  const { placeCall } = usePlaceCall();
  const startConversation = useStartConversation();
  const party = getCallParty(call);
  const title = getCallTitle(call);
  const callBack = { label: 'Call', icon: Phone, onPress: () => placeCall(party) };
  const phone = call.remoteNumber;
  const openMenu = () =>
    showMenu(title, [
      callBack,
      phone !== null && {
        label: 'Text',
        icon: MessageSquare,
        onPress: () => startConversation.mutate({ phones: [phone] }),
      },
    ]);
  return (
    <ListRow
      leading={<Avatar name={call.remoteName} />}
      title={title}
      timestamp={formatTime(call.startedAt)}
      footer={<CallBadges call={call} />}
      onPress={() => openCall(call.id)}
      {...(isCallable(party) && {
        onLongPress: openMenu,
        accessibilityActions: [{ name: 'call', label: callBack.label }],
        onAccessibilityAction: callBack.onPress,
      })}
    />
  );
}

function CallBadges({ call }: { call: CallResponse }) {
  return (
    <>
      <StatusLabel {...getCallResult(call)} />
      {call.transferredToUserId && <Badge icon={PhoneForwarded} label="Transferred" />}
      {call.isAnsweredByReceptionist && (
        <Badge icon={Sparkles} label="Receptionist" color="accentAi" />
      )}
      {call.summaryBadge && <Badge {...SUMMARY_BADGES[call.summaryBadge]} />}
      {call.recordingStatus === 'ready' && call.answeredAt && !call.summaryBadge && (
        <Badge icon={CircleDot} label="Recorded" />
      )}
    </>
  );
}
