import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState } from 'react';

import type { FlaggedMessageResponse, ReviewStatus } from '@/api/generated';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { StatusLabel } from '@/components/ui/Badge';
import { FilterChips } from '@/components/ui/Chips';
import { StackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/placeholders';
import { formatListTime } from '@/lib/dates';

import { createReviewQueueQuery, reviewCountsQuery } from '../queries';
import { useMemberNames } from '../useMemberNames';
import { getParties, REVIEW_STATUSES } from './labels';
import { TermBadges } from './MessageContext';

const FILTERS = (['open', 'escalated', 'approved'] as const).map((value) => ({
  value,
  label: REVIEW_STATUSES[value].label,
}));
const EMPTY_TITLES: Record<ReviewStatus, string> = {
  open: 'Nothing to review',
  escalated: 'Nothing escalated',
  approved: 'Nothing approved yet',
};

export function ReviewQueueScreen() {
  const counts = useQueryClient().getQueryData(reviewCountsQuery.queryKey);
  const hasOnlyEscalated = counts?.openCount === 0 && counts.escalatedCount > 0;
  const [status, setStatus] = useState<ReviewStatus>(hasOnlyEscalated ? 'escalated' : 'open');
  const queueQuery = useInfiniteQuery(createReviewQueueQuery(status));
  const subtitle = <StatusLabel label="What you read here is logged" />;
  return (
    <Screen header={<StackHeader title="Review queue" subtitle={subtitle} />}>
      <FilterChips options={FILTERS} value={status} onChange={setStatus} />
      <PagedList
        query={queueQuery}
        items={queueQuery.data}
        renderItem={({ item }) => <FlaggedRow flagged={item} />}
        emptyState={
          <EmptyState
            icon={REVIEW_STATUSES[status].icon}
            title={EMPTY_TITLES[status]}
            description="Client messages with one of your firm’s terms come here for review."
            action={{ label: 'Edit terms', onPress: () => router.push('/admin/review-terms') }}
          />
        }
      />
    </Screen>
  );
}

function FlaggedRow({ flagged }: { flagged: FlaggedMessageResponse }) {
  const getMemberName = useMemberNames();
  const { sender, recipient, isSenderNamed } = getParties(
    flagged,
    getMemberName(flagged.advisorId),
  );
  return (
    <ListRow
      title={sender}
      leading={<Avatar name={isSenderNamed ? sender : null} />}
      timestamp={formatListTime(flagged.createdAt)}
      description={flagged.body}
      footer={
        <>
          <StatusLabel
            icon={flagged.isInbound ? ArrowDownLeft : ArrowUpRight}
            label={`To ${recipient}`}
          />
          <TermBadges terms={flagged.terms} />
        </>
      }
      onPress={() => router.push(`/admin/review/${flagged.id}`)}
    />
  );
}
