import { useQuery } from '@tanstack/react-query';

import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';
import { Section, SectionRow } from '@/components/ui/Section';

import { calendarConnectionQuery } from '../queries';
import { ConnectForm } from './ConnectForm';
import { ConnectionStatus } from './ConnectionStatus';

const LINK_LOCATIONS = {
  'Google Calendar': 'Settings, your calendar, then “Secret address in iCal format”',
  Outlook: 'Settings, Calendar, Shared calendars, publish it, then the ICS link',
  'Apple Calendar': 'Calendars, the info button, Public Calendar, then Share Link',
};

export function CalendarSettingsScreen() {
  // A refresh that changes nothing sends no event, so the time of the last one is fetched here.
  const query = useQuery({ ...calendarConnectionQuery, refetchOnMount: 'always' });
  return (
    <ScrollScreen header={<StackHeader title="Calendar" />}>
      <QueryContent query={query}>
        {({ connection }) => (
          <>
            {connection && <ConnectionStatus connection={connection} />}
            <ConnectForm isReplacing={connection !== null} />
            <Section title="Where to find the link">
              {Object.entries(LINK_LOCATIONS).map(([service, location]) => (
                <SectionRow key={service} label={service} description={location} />
              ))}
            </Section>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
