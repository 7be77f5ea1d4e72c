import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';

import type { ReviewDecisionResponse, ReviewResponse } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StatusLabel } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/headers';
import { Section, SectionRow } from '@/components/ui/Section';
import { formatDayAndTime } from '@/lib/dates';

import { createReviewQuery } from '../queries';
import { useMemberNames } from '../useMemberNames';
import { DecisionForm } from './DecisionForm';
import { REVIEW_STATUSES } from './labels';
import { MessageContext } from './MessageContext';

export function ReviewScreen({ flaggedMessageId }: { flaggedMessageId: string }) {
  const reviewQuery = useQuery(createReviewQuery(flaggedMessageId));
  const status = reviewQuery.data?.flaggedMessage.status;
  const subtitle = status && <StatusLabel {...REVIEW_STATUSES[status]} />;
  return (
    <ScrollScreen header={<StackHeader title="Flagged message" subtitle={subtitle} />}>
      <QueryContent query={reviewQuery}>
        {(review) => (
          <>
            <MessageContext review={review} />
            {review.decisions.length > 0 && <DecisionHistory decisions={review.decisions} />}
            {status !== 'approved' && <Decision review={review} />}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function DecisionHistory({ decisions }: { decisions: ReviewDecisionResponse[] }) {
  const getMemberName = useMemberNames();
  return (
    <Section title="Review history">
      {decisions.map(({ id, action, reviewerId, isSelfReview, note, createdAt }) => (
        <SectionRow
          key={id}
          icon={REVIEW_STATUSES[action].icon}
          label={`${REVIEW_STATUSES[action].label} by ${getMemberName(reviewerId)}`}
          value={formatDayAndTime(createdAt)}
          description={[note, isSelfReview && 'Self-review as the only admin']
            .filter(Boolean)
            .join('\n')}
        />
      ))}
    </Section>
  );
}

function Decision({ review: { flaggedMessage, permission } }: { review: ReviewResponse }) {
  if (permission === 'own_message') {
    return (
      <Banner
        icon={Info}
        color="accentInfo"
        title="Another admin reviews this one"
        description="Nobody reviews a message they sent or received."
      />
    );
  }
  return (
    <>
      {permission === 'only_admin' && (
        <Banner
          icon={Info}
          color="accentWarning"
          title="This is your own message"
          description="As the only admin you can review it. The log will say so."
        />
      )}
      <DecisionForm flagged={flaggedMessage} />
    </>
  );
}
