import { useQuery } from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { AutomationDraft, AutomationPreview, UpcomingRecipient } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { Banner } from '@/components/ui/Banner';
import { Section, SectionRow } from '@/components/ui/Section';
import { getContactName } from '@/features/contacts/contactName';
import { getContactHref } from '@/features/contacts/navigation';
import { formatDay, formatShortDay } from '@/lib/dates';
import { formatCount } from '@/lib/text';

import { describeSkipCause } from './labels';
import { createPreviewQuery } from './queries';

/** From this many texts on one day, the count is a warning instead of a footnote. */
const LARGE_RUN_SIZE = 25;

export function RecipientPreview({ draft }: { draft: AutomationDraft }) {
  const previewQuery = useQuery(createPreviewQuery({ ...draft, enabled: true }));
  return (
    <QueryContent query={previewQuery}>
      {(preview) => (
        <>
          <LargeRunBanner preview={preview} />
          <Section
            title={draft.enabled ? 'Next recipients' : 'Next recipients, once it’s on'}
            footer={
              preview.recipientCount > 0
                ? `${formatCount(preview.recipientCount, 'recipient')} in all.`
                : undefined
            }
          >
            {preview.nextRecipients.map(renderRecipient)}
            {preview.recipientCount === 0 && (
              <SectionRow
                label="No one yet"
                description={
                  draft.type === 'check_in'
                    ? 'Add or import contacts first.'
                    : `Add each client’s ${draft.type} to their contact.`
                }
                onPress={() => router.push('/contacts')}
              />
            )}
          </Section>
          {preview.incompleteCount > 0 && (
            <Section
              title="Will be skipped"
              footer={`${formatCount(preview.incompleteCount, 'contact')} in all.`}
            >
              {preview.nextIncomplete.map(renderRecipient)}
            </Section>
          )}
        </>
      )}
    </QueryContent>
  );
}

function LargeRunBanner({ preview }: { preview: AutomationPreview }) {
  const [firstRecipient] = preview.nextRecipients;
  if (!firstRecipient || preview.firstDateCount < LARGE_RUN_SIZE) return null;
  return (
    <Banner
      icon={TriangleAlert}
      color="accentWarning"
      title={`${formatCount(preview.firstDateCount, 'client')} get this on the same day`}
      description={formatDay(parseISO(firstRecipient.sendOn))}
    />
  );
}

function renderRecipient({ contact, sendOn, ...cause }: UpcomingRecipient) {
  return (
    <SectionRow
      key={contact.id}
      label={getContactName(contact)}
      value={formatShortDay(parseISO(sendOn))}
      description={describeSkipCause(cause)}
      onPress={() => router.push(getContactHref(contact.id))}
    />
  );
}
