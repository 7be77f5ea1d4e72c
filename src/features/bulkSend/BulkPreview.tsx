import type { BulkSendResponse, BulkSkip } from '@/api/generated';
import { Section, SectionRow } from '@/components/ui/Section';
import { describeMissingVariables } from '@/features/automations/labels';
import { getContactName } from '@/features/contacts/contactName';

const SKIP_LABELS = {
  not_a_contact: 'Not in your contacts',
  blocked: 'Blocked',
  opted_out: 'Opted out',
  too_long: 'Too long once filled in',
};

export function BulkPreview({ preview: { texts, skips } }: { preview: BulkSendResponse }) {
  return (
    <>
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
