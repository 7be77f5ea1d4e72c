import CalendarIcon from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';

import type { CalendarEventResponse } from '@/api/generated';
import { LinkedText } from '@/components/common/messages/LinkedText';
import { showDialog } from '@/components/ui/dialogs';
import { Section, SectionRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { formatEventDays, formatEventTime, getEventTitle } from './labels';

export function showEventDetails(event: CalendarEventResponse): void {
  void showDialog(getEventTitle(event), () => (
    <>
      <Section>
        <SectionRow icon={CalendarIcon} label={formatEventDays(event)} />
        <SectionRow icon={Clock} label={formatEventTime(event)} />
        {event.location !== '' && <SectionRow icon={MapPin} label={event.location} />}
        <SectionRow icon={Users} label={`Teammates see you as ${event.isBusy ? 'busy' : 'free'}`} />
      </Section>
      {event.description !== '' && <LinkedText selectable>{event.description}</LinkedText>}
      <Text variant="caption" color="textSecondary">
        To change this event, use the calendar it comes from.
      </Text>
    </>
  ));
}
