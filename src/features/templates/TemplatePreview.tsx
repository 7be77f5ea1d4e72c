import { useQuery } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { createCopyItem } from '@/components/common/messages/menuItems';
import { MessageBubble } from '@/components/common/messages/MessageBubble';
import { StatusLabel } from '@/components/ui/Badge';
import { showMenu } from '@/components/ui/dialogs';
import { Card, Column } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { currentUserQuery } from '@/features/account/queries';
import { countSmsSegments } from '@/lib/smsSegments';
import { formatCount } from '@/lib/text';

import { fillVariables, getVariableValues, listMissingVariables } from './variables';

const EXAMPLE_FIRST_NAME = 'Jamie';

export function TemplatePreview({ body }: { body: string }) {
  const user = useQuery(currentUserQuery).data;
  const values = getVariableValues(user, [{ firstName: EXAMPLE_FIRST_NAME }]);
  const text = fillVariables(body.trim(), values);
  return (
    <Column gap="sm">
      <SectionTitle>Preview for a client named {EXAMPLE_FIRST_NAME}</SectionTitle>
      <Card>
        {text ? (
          <MessageBubble
            body={text}
            isOwn
            variant="strong"
            isLastInGroup
            footer={<StatusLabel label={formatCount(countSmsSegments(text), 'SMS segment')} />}
            onOpenMenu={() => showMenu('Preview', [createCopyItem(text)])}
          />
        ) : (
          <Text variant="secondary" color="textSecondary">
            Your message appears here as you type.
          </Text>
        )}
        {listMissingVariables(body, values).includes('{booking_link}') && (
          <StatusLabel
            icon={TriangleAlert}
            color="accentWarning"
            label="You’ll need a meeting link to send this."
          />
        )}
      </Card>
    </Column>
  );
}
