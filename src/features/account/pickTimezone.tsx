import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { listTimezones } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { showDialog } from '@/components/ui/dialogs';
import { ChoiceRow, Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';

import { formatTimezone, searchTimezones } from './timezones';

/** Resolves to the chosen IANA name, or undefined if the sheet is closed. */
export function pickTimezone(currentTimezone: string): Promise<string | undefined> {
  return showDialog<string>('Time zone', (close) => (
    <TimezoneList currentTimezone={currentTimezone} onPick={close} />
  ));
}

interface TimezoneListProps {
  currentTimezone: string;
  onPick(timezone: string): void;
}

function TimezoneList({ currentTimezone, onPick }: TimezoneListProps) {
  const [search, setSearch] = useState('');
  const timezonesQuery = useQuery({
    queryKey: ['timezones'],
    queryFn: ({ signal }) => listTimezones({ signal }),
    ...TEMPORARY_QUERY,
  });

  function renderMatches(timezones: string[]) {
    const matches = searchTimezones(timezones, search, currentTimezone);
    if (matches.length === 0) {
      return <Text color="textSecondary">No match. Try the nearest large city.</Text>;
    }
    return (
      <Section>
        {matches.map((timezone) => (
          <ChoiceRow
            key={timezone}
            label={formatTimezone(timezone)}
            isSelected={timezone === currentTimezone}
            onPress={() => onPick(timezone)}
          />
        ))}
      </Section>
    );
  }

  return (
    <>
      <TextField
        label="Search by city"
        placeholder="London"
        autoCorrect={false}
        returnKeyType="search"
        value={search}
        onChangeText={setSearch}
      />
      <QueryContent query={timezonesQuery}>{renderMatches}</QueryContent>
    </>
  );
}
