import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TextSearch from 'lucide-react-native/icons/text-search';

import type { ReviewCountsResponse } from '@/api/generated';
import { Badge } from '@/components/ui/Badge';
import { Section, SectionRow } from '@/components/ui/Section';
import { termListQuery } from '@/features/reviewTerms/queries';

import { reviewCountsQuery } from './queries';
import { REVIEW_STATUSES } from './review/labels';

export function ComplianceSection() {
  const counts = useQuery(reviewCountsQuery).data;
  const termList = useQuery(termListQuery).data;
  return (
    <Section title="Compliance">
      <SectionRow
        icon={Flag}
        label="Review queue"
        value={counts && <QueueBadge {...counts} />}
        onPress={() => router.push('/admin/review')}
      />
      <SectionRow
        icon={TextSearch}
        label="Review terms"
        value={termList?.terms.length.toString()}
        onPress={() => router.push('/admin/review-terms')}
      />
      <SectionRow
        icon={FileArchive}
        label="Examination exports"
        onPress={() => router.push('/admin/exports')}
      />
      <SectionRow
        icon={ScrollText}
        label="Audit log"
        onPress={() => router.push('/admin/audit-log')}
      />
    </Section>
  );
}

function QueueBadge({ openCount, escalatedCount }: ReviewCountsResponse) {
  if (openCount > 0) return <Badge {...REVIEW_STATUSES.open} label={`${openCount} to review`} />;
  if (escalatedCount > 0)
    return <Badge {...REVIEW_STATUSES.escalated} label={`${escalatedCount} escalated`} />;
  return <Badge {...REVIEW_STATUSES.approved} label="All reviewed" />;
}
