import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { ConsentAction, ConsentChangeResponse } from '@/api/generated';
import { fetchNextPage } from '@/components/common/PagedList';
import { QueryContent } from '@/components/common/QueryContent';
import { Section, SectionRow } from '@/components/ui/Section';
import { teammatesQuery, useCurrentUserId } from '@/features/account/queries';

import { createConsentChangesQuery } from '../queries';

const ACTION_LABELS: Record<ConsentAction, { label: string; icon: LucideIcon }> = {
  opted_out: { label: 'Opted out', icon: Ban },
  opted_in: { label: 'Opted in', icon: CircleCheck },
  blocked: { label: 'Blocked', icon: ShieldBan },
  unblocked: { label: 'Unblocked', icon: ShieldCheck },
};

export function ConsentHistory({ contactId }: { contactId: string }) {
  const changesQuery = useInfiniteQuery(createConsentChangesQuery(contactId));
  if (changesQuery.isLoading || changesQuery.data?.length === 0) return null;
  return (
    <Section title="Consent history">
      <QueryContent query={changesQuery}>
        {(changes) => changes.map((change) => <ConsentChangeRow key={change.id} change={change} />)}
      </QueryContent>
      {changesQuery.hasNextPage && (
        <SectionRow
          label="Show earlier changes"
          hasChevron={false}
          onPress={() => fetchNextPage(changesQuery)}
        />
      )}
    </Section>
  );
}

function ConsentChangeRow({ change }: { change: ConsentChangeResponse }) {
  const { data: teammates } = useQuery(teammatesQuery);
  const isOwnChange = useCurrentUserId() === change.advisorId;
  const teammateName = teammates?.find(({ id }) => id === change.advisorId)?.name;
  const advisorName = isOwnChange ? 'you' : (teammateName ?? 'a teammate');
  const { label, icon } = ACTION_LABELS[change.action];
  const time = format(change.createdAt, 'MMM d, yyyy, h:mm a');
  return (
    <SectionRow
      icon={icon}
      label={`${label} by ${change.source === 'client' ? 'text message' : advisorName}`}
      description={change.reason ? `${time}\n“${change.reason}”` : time}
    />
  );
}
