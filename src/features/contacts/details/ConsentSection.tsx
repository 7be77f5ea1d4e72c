import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { ContactResponse } from '@/api/generated';
import { Section, SectionRow } from '@/components/ui/Section';

import { describeUnblocking, useConsentActions } from '../useConsentActions';

export function ConsentSection({ contact }: { contact: ContactResponse }) {
  const { isPending, confirmOptOut, confirmOptIn, confirmBlocking, removeBlock } =
    useConsentActions();
  const actionProps = { hasChevron: false, disabled: isPending };
  return (
    <Section title="Consent">
      {contact.optedOutByClient && (
        <SectionRow
          icon={Ban}
          label="They asked not to be texted"
          description="This covers everyone at your firm. Only they can opt back in, by texting START."
        />
      )}
      {contact.optedOut && !contact.optedOutByClient && (
        <SectionRow
          {...actionProps}
          icon={CircleCheck}
          label="Opt back in"
          onPress={() => confirmOptIn(contact)}
        />
      )}
      {!contact.optedOut && (
        <SectionRow
          {...actionProps}
          icon={Ban}
          label="Mark opted out"
          color="accentDanger"
          onPress={() => confirmOptOut(contact)}
        />
      )}
      {contact.blocked ? (
        <SectionRow
          {...actionProps}
          icon={ShieldCheck}
          label="Unblock"
          description={describeUnblocking(contact)}
          onPress={() => removeBlock(contact)}
        />
      ) : (
        <SectionRow
          {...actionProps}
          icon={ShieldBan}
          label="Block contact"
          color="accentDanger"
          onPress={() => confirmBlocking(contact)}
        />
      )}
    </Section>
  );
}
