import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';

import {
  createReviewAttachmentLink,
  type ReviewDecisionResponse,
  type ReviewResponse,
} from '@/api/generated';
import { MediaLinkContext } from '@/components/common/media/attachment';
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
import { ConversationExcerpt, FlaggedMessageCard } from './MessageContext';

export function ReviewScreen({ flaggedMessageId }: { flaggedMessageId: string }) {
  const reviewQuery = useQuery(createReviewQuery(flaggedMessageId));
  const status = reviewQuery.data?.flaggedMessage.status;
  const subtitle = status && <StatusLabel {...REVIEW_STATUSES[status]} />;
  const createLink = (mediaId: string) =>
    createReviewAttachmentLink({
      path: { flagged_message_id: flaggedMessageId },
      body: { mediaId },
    });
  return (
    <ScrollScreen header={<StackHeader title="Flagged message" subtitle={subtitle} />}>
      <QueryContent query={reviewQuery}>
        {(review) => (
          <MediaLinkContext value={createLink}>
            <FlaggedMessageCard flagged={review.flaggedMessage} context={review.context} />
            {review.decisions.length > 0 && <DecisionHistory decisions={review.decisions} />}
            {status !== 'approved' && <DecisionSection review={review} />}
            {review.context.length > 1 && <ConversationExcerpt context={review.context} />}
          </MediaLinkContext>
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

function DecisionSection({ review: { flaggedMessage, permission } }: { review: ReviewResponse }) {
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
          title="This is your own conversation"
          description="As the only admin you can review it. It’s logged as a self-review."
        />
      )}
      <DecisionForm flagged={flaggedMessage} />
    </>
  );
}
