import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon } from './Icon';
import { Row } from './Layout';
import { SectionTitle } from './Section';
import { Text } from './Text';

interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  title: string;
  leading?: ReactNode;
  timestamp?: string;
  description?: string;
  /** Shows the title and description stronger, as for unread content. */
  isEmphasized?: boolean;
  /** A short Badge at the end of the description's line. */
  badge?: ReactNode;
  /** Badges and status labels, below the description. */
  footer?: ReactNode;
  /** Not a control, because the row itself is one. */
  trailing?: ReactNode;
}

/** A row of a full-width list such as the Inbox. */
export function ListRow({
  title,
  leading,
  timestamp,
  description,
  isEmphasized,
  badge,
  footer,
  trailing,
  ...props
}: ListRowProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: pressed ? colors.controlFill : colors.contentBackground },
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={[styles.body, { borderBottomColor: colors.separator }]}>
        <View style={styles.content}>
          <Row justify="space-between" style={styles.titleLine}>
            <Text
              font={isEmphasized ? 'semibold' : 'medium'}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            {timestamp ? (
              <Text variant="caption" font="mono" color="textSecondary">
                {timestamp}
              </Text>
            ) : null}
          </Row>
          {description ? (
            <View style={styles.descriptionLine}>
              <Text
                variant="secondary"
                color={isEmphasized ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                style={styles.description}
              >
                {description}
              </Text>
              {badge}
            </View>
          ) : null}
          {footer && <Row style={styles.footer}>{footer}</Row>}
        </View>
        {trailing}
      </View>
    </Pressable>
  );
}

/** The heading above a group of ListRows. */
export function ListHeading({ title, icon }: { title: string; icon?: LucideIcon }) {
  return (
    <Row gap="xs" style={styles.heading}>
      {icon && <Icon icon={icon} size={14} color="textSecondary" />}
      <SectionTitle>{title}</SectionTitle>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg },
  leading: { paddingVertical: spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: 10,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
  },
  content: { flex: 1, gap: 2 },
  titleLine: { rowGap: 0, alignItems: 'baseline' },
  // The timestamp moves below the title only when it would leave the title less than this.
  title: { flexGrow: 1, flexBasis: '62%' },
  descriptionLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1 },
  footer: { minHeight: 20, marginTop: 2 },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
