import AtSign from 'lucide-react-native/icons/at-sign';
import Cake from 'lucide-react-native/icons/cake';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import User from 'lucide-react-native/icons/user';

import type { ContactResponse } from '@/api/generated';
import { Section, SectionRow } from '@/components/ui/Section';
import { formatDay } from '@/lib/dates';

import { formatContactDate } from '../contactDates';

const MISSING_VALUE = 'Not set';

export function ContactFields({ contact }: { contact: ContactResponse }) {
  const { firstName, birthday, anniversary, chatNetworkId, lastContactAt } = contact;
  return (
    <Section title="Details">
      <SectionRow icon={User} label="First name" value={firstName ?? MISSING_VALUE} />
      <SectionRow
        icon={Cake}
        label="Birthday"
        value={birthday ? formatContactDate(birthday) : MISSING_VALUE}
      />
      <SectionRow
        icon={Heart}
        label="Anniversary"
        value={anniversary ? formatContactDate(anniversary) : MISSING_VALUE}
      />
      {chatNetworkId ? (
        <SectionRow icon={AtSign} label="Chat network ID" value={chatNetworkId} />
      ) : null}
      <SectionRow
        icon={Clock}
        label="Last contact"
        value={lastContactAt ? formatDay(lastContactAt) : 'None yet'}
      />
    </Section>
  );
}
