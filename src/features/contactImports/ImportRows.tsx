import { useInfiniteQuery } from '@tanstack/react-query';
import Cake from 'lucide-react-native/icons/cake';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ContactImportResponse, ImportRowResponse, RowOutcome } from '@/api/generated';
import { PagedList } from '@/components/common/PagedList';
import { ActionBar } from '@/components/ui/ActionBar';
import { StatusLabel } from '@/components/ui/Badge';
import { FilterChips } from '@/components/ui/Chips';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { formatContactDate } from '@/features/contacts/contactDates';
import { OptedOutBadge } from '@/features/contacts/ContactRow';
import { formatPhoneNumber } from '@/lib/phoneNumbers';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { createImportRowsQuery } from './queries';

/** In the order in which they need attention. */
const OUTCOME_LABELS: Record<RowOutcome, string> = {
  rejected: 'Errors',
  new: 'New',
  update: 'Updates',
  duplicate: 'Duplicates',
};

interface ImportRowsProps {
  contactImport: ContactImportResponse;
  /** Stays in view below the list. */
  action: ReactNode;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function ImportRows({ contactImport, action, children }: ImportRowsProps) {
  const counts = contactImport.outcomeCounts;
  const outcomes = (Object.keys(OUTCOME_LABELS) as RowOutcome[]).filter((name) => counts[name]);
  const [chosenOutcome, setChosenOutcome] = useState<RowOutcome>();
  const outcome = outcomes.find((name) => name === chosenOutcome) ?? outcomes[0] ?? 'new';
  const rowsQuery = useInfiniteQuery(createImportRowsQuery(contactImport, outcome));
  const options = outcomes.map((value) => ({
    value,
    label: `${OUTCOME_LABELS[value]} · ${counts[value].toLocaleString('en-US')}`,
  }));
  return (
    <>
      <PagedList
        query={rowsQuery}
        items={rowsQuery.data}
        ListHeaderComponent={
          <>
            <Column gap="lg" style={styles.header}>
              {children}
            </Column>
            <FilterChips options={options} value={outcome} onChange={setChosenOutcome} />
          </>
        }
        renderItem={({ item }) => <ImportRow row={item} />}
        emptyState={null}
      />
      <ActionBar>{action}</ActionBar>
    </>
  );
}

function ImportRow({ row }: { row: ImportRowResponse }) {
  const { name, phone, birthday, anniversary, outcome, problem } = row;
  const colors = useColors();
  return (
    <Column accessible gap="xs" style={[styles.row, { borderBottomColor: colors.separator }]}>
      <Row justify="space-between">
        <Text font="medium" style={styles.name}>
          {name ?? 'No name'}
        </Text>
        <Text variant="caption" font="mono" color="textSecondary">
          Row {row.rowNumber}
        </Text>
      </Row>
      {outcome === 'rejected' ? (
        <FieldError message={problem} />
      ) : (
        <Row gap="md">
          <Text variant="secondary" color="textSecondary">
            {phone && formatPhoneNumber(phone)}
          </Text>
          {birthday ? <StatusLabel icon={Cake} label={formatContactDate(birthday)} /> : null}
          {anniversary ? <StatusLabel icon={Heart} label={formatContactDate(anniversary)} /> : null}
          {row.optedOut && <OptedOutBadge />}
        </Row>
      )}
      {outcome === 'duplicate' && <Text variant="secondary">{problem}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.md },
  row: { marginHorizontal: spacing.lg, paddingVertical: spacing.md, borderBottomWidth: 1 },
  name: { flexShrink: 1 },
});
