import { useInfiniteQuery } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';

import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';
import { EmptyState } from '@/components/ui/placeholders';

import { createMessagesQuery } from '../queries';
import { ScheduledMessageForm } from './ScheduledMessageForm';

interface ScheduledMessageScreenProps {
  conversationId: string;
  messageId: string;
}

export function ScheduledMessageScreen({ conversationId, messageId }: ScheduledMessageScreenProps) {
  const query = useInfiniteQuery(createMessagesQuery(conversationId));
  const message = query.data?.find(({ id }) => id === messageId);
  const header = <StackHeader title="Scheduled message" />;
  if (message?.scheduledFor) {
    return (
      <ScheduledMessageForm header={header} message={message} scheduledFor={message.scheduledFor} />
    );
  }
  return (
    <ScrollScreen header={header}>
      {query.data ? (
        <EmptyState icon={Clock} title="This message isn’t scheduled" />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScrollScreen>
  );
}
