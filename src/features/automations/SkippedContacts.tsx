import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { fetchNextPage } from '@/components/common/PagedList';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { Section, SectionRow } from '@/components/ui/Section';
import { getContactName } from '@/features/contacts/contactName';
import { getContactHref } from '@/features/contacts/navigation';
import { formatListTime } from '@/lib/dates';

import { describeSkipCause } from './labels';
import { createSkippedContactsQuery } from './queries';

export function SkippedContacts({ automationId }: { automationId: string }) {
  const skipsQuery = useInfiniteQuery(createSkippedContactsQuery(automationId));
  // Outside the Section, because the loading state draws its own cards.
  if (!skipsQuery.data) return <QueryPlaceholder query={skipsQuery} />;
  return (
    <Section title="Skipped in the last 30 days" footer="These contacts didn’t get the text.">
      {skipsQuery.data.map(({ contact, skippedAt, ...cause }) => (
        <SectionRow
          key={contact.id}
          label={getContactName(contact)}
          value={formatListTime(skippedAt)}
          description={describeSkipCause(cause)}
          onPress={() => router.push(getContactHref(contact.id))}
        />
      ))}
      {skipsQuery.hasNextPage && (
        <SectionRow
          label="Show more"
          hasChevron={false}
          onPress={() => fetchNextPage(skipsQuery)}
        />
      )}
    </Section>
  );
}
