import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { FirmClientResponse } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { showDialog } from '@/components/ui/dialogs';
import { ChoiceRow, Section, SectionRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { teammatesQuery } from '@/features/account/queries';
import { getContactName } from '@/features/contacts/contactName';
import { formatPhoneNumber, parsePhoneNumber } from '@/lib/phoneNumbers';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { createClientSearchQuery } from '../queries';
import { useMemberNames } from '../useMemberNames';

/** Long, because each search is an entry in the audit log. */
const SEARCH_DELAY_MS = 600;

export type Client = Pick<FirmClientResponse, 'name' | 'phone'>;

/** Resolves to null for all clients, and to undefined if the sheet is dismissed. */
export function pickClient() {
  return showDialog<Client | null>('Client', (close) => <ClientPicker onPick={close} />);
}

/** Resolves to null for all advisors, and to undefined if the sheet is dismissed. */
export function pickAdvisor(selectedId: string | null) {
  return showDialog<string | null>('Advisor', (close) => (
    <AdvisorPicker selectedId={selectedId} onPick={close} />
  ));
}

function ClientPicker({ onPick }: { onPick(client: Client | null): void }) {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  return (
    <>
      <TextField
        label="Name or number"
        hint="Searches every advisor’s clients, and is logged."
        autoCorrect={false}
        maxLength={200}
        value={text}
        onChangeText={setText}
      />
      {search ? (
        <ClientResults search={search} onPick={onPick} />
      ) : (
        <Section>
          <SectionRow label="All clients" hasChevron={false} onPress={() => onPick(null)} />
        </Section>
      )}
    </>
  );
}

function ClientResults({ search, onPick }: { search: string; onPick(client: Client): void }) {
  const searchQuery = useQuery(createClientSearchQuery(search));
  const getMemberName = useMemberNames();
  const phone = parsePhoneNumber(search);
  return (
    <QueryContent query={searchQuery}>
      {({ items, nextCursor }) =>
        items.length === 0 && !phone ? (
          <Text color="textSecondary">No client matches. Try their full phone number.</Text>
        ) : (
          <Section footer={nextCursor ? 'Keep typing to narrow the list.' : undefined}>
            {items.map((client) => (
              <SectionRow
                key={client.id}
                label={getContactName(client)}
                description={`${formatPhoneNumber(client.phone)} · ${getMemberName(client.ownerId)}`}
                hasChevron={false}
                onPress={() => onPick(client)}
              />
            ))}
            {phone && items.length === 0 && (
              <SectionRow
                label={`Use ${formatPhoneNumber(phone)}`}
                hasChevron={false}
                onPress={() => onPick({ name: null, phone })}
              />
            )}
          </Section>
        )
      }
    </QueryContent>
  );
}

interface AdvisorPickerProps {
  selectedId: string | null;
  onPick(advisorId: string | null): void;
}

function AdvisorPicker({ selectedId, onPick }: AdvisorPickerProps) {
  return (
    <QueryContent query={useQuery(teammatesQuery)}>
      {(members) => (
        <Section>
          <ChoiceRow label="All advisors" isSelected={!selectedId} onPress={() => onPick(null)} />
          {members.map(({ id, name, isActive }) => (
            <ChoiceRow
              key={id}
              label={name}
              value={isActive ? undefined : 'Former member'}
              isSelected={id === selectedId}
              onPress={() => onPick(id)}
            />
          ))}
        </Section>
      )}
    </QueryContent>
  );
}
