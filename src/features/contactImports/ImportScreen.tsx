import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import type { ContactImportResponse } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { StatusLabel } from '@/components/ui/Badge';
import { StackHeader } from '@/components/ui/headers';
import { Card } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme/tokens';

import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { createImportQuery } from './queries';

const VIEWS_BY_STATUS = {
  preview: ImportPreview,
  importing: ImportProgress,
  completed: ImportResult,
};

export function ImportScreen({ importId }: { importId: string }) {
  const importQuery = useQuery(createImportQuery(importId));
  const { data } = importQuery;
  const subtitle = data && (
    <StatusLabel label={`${data.fileName}, ${formatCount(data.rowCount, 'row')}`} />
  );
  return (
    <Screen header={<StackHeader title="Import contacts" subtitle={subtitle} hasSeparator />}>
      <QueryContent query={importQuery}>
        {(contactImport) => {
          const StatusView = VIEWS_BY_STATUS[contactImport.status];
          return <StatusView contactImport={contactImport} />;
        }}
      </QueryContent>
    </Screen>
  );
}

function ImportProgress({ contactImport }: { contactImport: ContactImportResponse }) {
  const { processedCount, rowCount } = contactImport;
  return (
    <Card style={styles.card}>
      <Text variant="title">Importing…</Text>
      <ProgressBar label="Import" fraction={processedCount / rowCount} />
      <Text variant="secondary" color="textSecondary">
        {processedCount.toLocaleString('en-US')} of {formatCount(rowCount, 'row')}. It continues if
        you leave this screen.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { margin: spacing.lg } });
