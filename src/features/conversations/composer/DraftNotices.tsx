import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Timer from 'lucide-react-native/icons/timer';

import type { ConversationResponse } from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { InlineButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { countSmsSegments } from '@/lib/smsSegments';
import { formatCount } from '@/lib/text';

import { getWindowEnd } from '../chatWindow';
import { formatInlineTime } from '../scheduling/sendTimes';
import { explainMissingVariable } from './missingVariables';
import type { ClientDraft } from './useClientDraft';

interface DraftNoticesProps {
  conversation: ConversationResponse;
  draft: ClientDraft;
}

/** Shows the first of: a missing variable, the chat network's window, the SMS segment count. */
export function DraftNotices({ conversation, draft }: DraftNoticesProps) {
  const [missingVariable] = draft.missingVariables;
  if (missingVariable) {
    const { message, action } = explainMissingVariable(missingVariable, conversation.contacts);
    return (
      <Row role="alert">
        <StatusLabel icon={CircleAlert} color="accentDanger" label={message} />
        {action && <InlineButton label={action.label} onPress={() => action.onPress()} />}
      </Row>
    );
  }
  const windowEnd = getWindowEnd(conversation);
  if (windowEnd) {
    return (
      <StatusLabel icon={Timer} label={`24-hour window closes ${formatInlineTime(windowEnd)}`} />
    );
  }
  // Groups and attachments go as one multimedia message, which has no segments.
  const isSms = conversation.contacts.length === 1 && !draft.hasAttachments;
  const segmentCount = isSms ? countSmsSegments(draft.text.trim()) : 0;
  return segmentCount > 1 && <StatusLabel label={formatCount(segmentCount, 'SMS segment')} />;
}
