import MessageSquare from 'lucide-react-native/icons/message-square';

import type { CallResponse } from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { useStartConversation } from '@/features/conversations/useStartConversation';
import { formatDayAndTime } from '@/lib/dates';

import { CallButton } from '../CallButton';
import { getCallParty, getCallTitle, getDirectionLabel, isCallable } from '../labels';

export function CallDetailHeader({ call }: { call: CallResponse }) {
  const startConversation = useStartConversation();
  const party = getCallParty(call);
  const title = getCallTitle(call);
  const { phone } = party;
  return (
    <StackHeader
      title={title}
      subtitle={
        <StatusLabel label={`${getDirectionLabel(call)} · ${formatDayAndTime(call.startedAt)}`} />
      }
      actions={
        <>
          {phone && (
            <IconButton
              icon={MessageSquare}
              label={`Text ${title}`}
              disabled={startConversation.isPending}
              onPress={() => startConversation.mutate({ phones: [phone] })}
            />
          )}
          {isCallable(party) && <CallButton party={party} />}
        </>
      }
    />
  );
}
