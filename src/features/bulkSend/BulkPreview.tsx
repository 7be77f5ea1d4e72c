import type { BulkSendResponse, BulkSkip } from '@/api/generated';
import { Section, SectionRow } from '@/components/ui/Section';
import { getContactName } from '@/features/contacts/contactName';
import { TermHint } from '@/features/reviewTerms/TermHint';
import { describeMissingVariables } from '@/features/templates/variables';

const SKIP_LABELS = {
  not_a_contact: 'Not in your contacts',
  blocked: 'Blocked',
  opted_out: 'Opted out',
  too_long: 'Too long once filled in',
};

export function BulkPreview({ preview: { texts, skips } }: { preview: BulkSendResponse }) {
  return (
    <>
      <TermHint text={texts.map(({ body }) => body).join('\n')} />
      {skips.length > 0 && (
        <Section title={`Skipped · ${skips.length}`}>
          {skips.map((skip) => (
            <SectionRow key={skip.phone} label={getContactName(skip)} value={describeSkip(skip)} />
          ))}
        </Section>
      )}
      {texts.length > 0 && (
        <Section
          title={`Will receive · ${texts.length}`}
          footer="Each person gets a separate SMS and can’t see the others."
        >
          {texts.map((text) => (
            <SectionRow key={text.phone} label={getContactName(text)} description={text.body} />
          ))}
        </Section>
      )}
    </>
  );
}

export function describeSkip({ reason, missingVariables }: BulkSkip): string {
  return reason === 'missing_variable'
    ? describeMissingVariables(missingVariables)
    : SKIP_LABELS[reason];
}
