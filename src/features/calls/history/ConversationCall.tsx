import { useInfiniteQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CallResponse, ConversationResponse, MessageResponse } from '@/api/generated';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SUMMARY_BADGES } from '@/features/summaries/labels';
import { formatTime } from '@/lib/dates';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { getCallResult } from '../labels';
import { openCall } from '../navigation';
import { createCallListQuery } from '../queries';

/**
 * Returns the calls with a conversation's one client, as far back as its messages are loaded, so
 * that no call appears ahead of the messages around it.
 */
export function useConversationCalls(
  { contacts }: ConversationResponse,
  messages: { data?: MessageResponse[]; hasNextPage: boolean },
): CallResponse[] {
  const contactId = contacts.length === 1 ? contacts[0]?.id : undefined;
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useInfiniteQuery({
    ...createCallListQuery({ filter: 'all', contactId }),
    enabled: contactId !== undefined,
  });
  const loadedCalls = contactId && messages.data && data ? data : [];
  const since = messages.hasNextPage ? messages.data?.at(-1)?.occurredAt : undefined;
  const calls = loadedCalls.filter(
    ({ startedAt }) => !since || Date.parse(startedAt) >= Date.parse(since),
  );
  const needsOlderCalls = calls.length > 0 && calls.length === loadedCalls.length && hasNextPage;
  useEffect(() => {
    if (needsOlderCalls && !isFetching && !isError) void fetchNextPage();
  }, [needsOlderCalls, isFetching, isError, fetchNextPage]);
  return calls;
}

/** A call between the messages of a conversation. */
export const ConversationCall = memo(function ConversationCall({ call }: { call: CallResponse }) {
  const colors = useColors();
  const { label, icon, color } = getCallResult(call);
  const time = formatTime(call.startedAt);
  const badge = call.summaryBadge && SUMMARY_BADGES[call.summaryBadge];
  return (
    <Touchable
      aria-label={`Call: ${label}, ${time}${badge ? `, ${badge.label}` : ''}`}
      onPress={() => openCall(call.id)}
      style={[styles.call, { borderColor: colors.separator }]}
    >
      <Icon icon={icon} size={16} color={color} />
      <Row justify="space-between" style={styles.text}>
        <View>
          <Text variant="secondary" font="medium" color={color}>
            {label}
          </Text>
          <Text variant="caption" font="mono" color="textSecondary">
            {time}
          </Text>
        </View>
        {badge && <Badge {...badge} />}
      </Row>
      <Icon icon={ChevronRight} size={16} color="textSecondary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  call: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
