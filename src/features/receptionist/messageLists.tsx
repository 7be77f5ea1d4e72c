import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Voicemail from 'lucide-react-native/icons/voicemail';
import { StyleSheet, View } from 'react-native';

import type { CallResponse, ReceptionistMessageResponse } from '@/api/generated';
import { PagedList } from '@/components/common/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/placeholders';
import { getCallHref } from '@/features/calls/navigation';
import { spacing } from '@/theme/tokens';

import { MessageCard } from './MessageCard';
import { createMessageListQuery } from './queries';

// More would push the call history off the screen.
const MAX_OPEN_CARD_COUNT = 2;

/** The newest messages that are not handled yet, above the call history. */
export function OpenMessages({ onShowAll }: { onShowAll(): void }) {
  const { data: messages = [] } = useInfiniteQuery(createMessageListQuery({ handled: false }));
  return (
    <>
      {messages.slice(0, MAX_OPEN_CARD_COUNT).map((message) => (
        <ListedMessage key={message.id} message={message} />
      ))}
      {messages.length > MAX_OPEN_CARD_COUNT && (
        <Button label="See more messages" variant="plain" onPress={onShowAll} />
      )}
    </>
  );
}

export function AllMessages() {
  const query = useInfiniteQuery(createMessageListQuery({}));
  return (
    <PagedList
      query={query}
      items={query.data}
      renderItem={({ item }) => <ListedMessage key={item.id} message={item} />}
      emptyState={
        <EmptyState
          icon={Voicemail}
          title="No messages"
          description="When you can’t answer, the receptionist takes a message and leaves it here."
        />
      }
    />
  );
}

/** The message of one call, on its detail screen. */
export function CallMessage({ call }: { call: CallResponse }) {
  const { data: [message] = [] } = useInfiniteQuery({
    ...createMessageListQuery({ callId: call.id }),
    enabled: call.isAnsweredByReceptionist,
  });
  return message ? <MessageCard message={message} /> : null;
}

function ListedMessage({ message }: { message: ReceptionistMessageResponse }) {
  return (
    <View style={styles.listed}>
      <MessageCard message={message} onOpen={() => router.push(getCallHref(message.callId))} />
    </View>
  );
}

const styles = StyleSheet.create({
  listed: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
