import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Avatar } from './Avatar';
import { Button } from './Button';
import { Card, Column, Row } from './Layout';
import { Text } from './Text';

const SKELETON_WIDTHS = ['45%', '60%', '35%', '55%', '40%', '50%'] as const;
/** The width of each row's label, by card. */
const SKELETON_CARDS = [
  ['45%', '60%', '35%'],
  ['55%', '40%'],
] as const;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, description, action }: EmptyStateProps) {
  return (
    <Column gap="lg" style={styles.emptyState}>
      <Avatar icon={icon} size={56} />
      <Column gap="xs">
        <Text variant="title" align="center">
          {title}
        </Text>
        {description ? (
          <Text variant="secondary" color="textSecondary" align="center">
            {description}
          </Text>
        ) : null}
      </Column>
      {action && <Button label={action.label} onPress={() => action.onPress()} />}
    </Column>
  );
}

export function SkeletonRows() {
  const fill = { backgroundColor: useColors().controlFill };
  return (
    <View role="progressbar" aria-label="Loading">
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} style={styles.skeletonRow}>
          <View style={[styles.skeletonAvatar, fill]} />
          <Column gap="sm" style={styles.skeletonLines}>
            <View style={[styles.skeletonLine, fill, { width }]} />
            <View style={[styles.skeletonLine, fill]} />
          </Column>
        </View>
      ))}
    </View>
  );
}

export function SkeletonCards() {
  const fill = { backgroundColor: useColors().controlFill };
  return (
    <Column gap="lg" role="progressbar" aria-label="Loading">
      {SKELETON_CARDS.map((widths, index) => (
        <Card key={index} style={styles.skeletonCard}>
          {widths.map((width) => (
            <Row key={width} justify="space-between">
              <View style={[styles.skeletonLine, fill, { width }]} />
              <View style={[styles.skeletonLine, fill, styles.skeletonValue]} />
            </Row>
          ))}
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  emptyState: { alignItems: 'center', paddingHorizontal: spacing.xl, paddingVertical: 64 },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  skeletonAvatar: { width: 44, height: 44, borderRadius: radius.pill },
  skeletonCard: { gap: spacing.xxl, paddingVertical: spacing.xl },
  skeletonValue: { width: '15%' },
  skeletonLines: { flex: 1 },
  skeletonLine: { height: 12, borderRadius: radius.badge },
});
