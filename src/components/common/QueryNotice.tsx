import type { UseQueryResult } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

/** A line of text with a spinner, for work in progress inside a card. */
export function ProgressNotice({ label }: { label: string }) {
  const colors = useColors();
  return (
    <View role="progressbar" aria-label={label} style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <Text variant="secondary" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface RetryNoticeProps {
  message: string;
  isBusy: boolean;
  onRetry(): void;
}

export function RetryNotice({ message, isBusy, onRetry }: RetryNoticeProps) {
  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {message}
      </Text>
      <Button label="Retry" variant="secondary" isBusy={isBusy} onPress={() => onRetry()} />
    </>
  );
}

/** The offline, error or loading state of a query that fills one card of a screen. */
export function QueryNotice({ query }: { query: UseQueryResult }) {
  if (query.isPaused) {
    return (
      <Text variant="secondary" color="textSecondary">
        It will load when you’re back online.
      </Text>
    );
  }
  if (!query.error) return <ProgressNotice label="Loading…" />;
  return (
    <RetryNotice
      message={getErrorMessage(query.error)}
      isBusy={query.isFetching}
      onRetry={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
