import { router } from 'expo-router';

import type { CallResponse } from '@/api/generated';
import { Section, SectionRow } from '@/components/ui/Section';
import { getContactHref, getEditContactHref } from '@/features/contacts/navigation';
import { formatDay, formatTime } from '@/lib/dates';
import { formatPhoneNumber } from '@/lib/phoneNumbers';

import { getCallResult } from '../labels';
import { useRegionName } from '../regions';

export function CallFacts({ call }: { call: CallResponse }) {
  const regionName = useRegionName(call.region);
  const isUnrecorded = call.answeredAt && call.endedAt && !call.recordingStatus;
  return (
    <Section
      title="Details"
      footer={isUnrecorded ? 'Only recorded calls have a transcript and a summary.' : undefined}
    >
      <SectionRow label="Call" value={getCallResult(call).label} />
      <SectionRow
        label="Time"
        value={`${formatDay(call.startedAt)}, ${formatTime(call.startedAt)}`}
      />
      {call.remoteNumber && (
        <SectionRow label="Number" value={formatPhoneNumber(call.remoteNumber)} />
      )}
      {call.contactId && <ContactLink contactId={call.contactId} name={call.remoteName} />}
      {call.transferredToName && (
        <SectionRow label="Transferred to" value={call.transferredToName} />
      )}
      {call.movedToCell && <SectionRow label="Continued on" value="Cell phone" />}
      {regionName && <SectionRow label="Region" value={regionName} />}
    </Section>
  );
}

function ContactLink({ contactId, name }: { contactId: string; name: string | null }) {
  const href = name ? getContactHref(contactId) : getEditContactHref(contactId);
  return (
    <SectionRow label="Contact" value={name ?? 'Add a name'} onPress={() => router.push(href)} />
  );
}
