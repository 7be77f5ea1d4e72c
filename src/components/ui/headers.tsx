import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { IconButton } from './Button';
import { Row } from './Layout';
import { HeaderTextGroup, Text } from './Text';

/** Goes to the Inbox when a link or notification opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, actions }: HeaderProps) {
  return (
    <HeaderTextGroup>
      <Row justify="space-between" style={styles.tabHeader}>
        <Text role="heading" variant="largeTitle" style={styles.tabTitle}>
          {title}
        </Text>
        <Row>{actions}</Row>
      </Row>
    </HeaderTextGroup>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** StatusLabels below the title. */
  subtitle?: ReactNode;
  hasSeparator?: boolean;
  /** For a step inside a screen. The default leaves the screen. */
  onBack?(): void;
}

/** The header of a pushed screen, with a back button. */
export function StackHeader({
  title,
  subtitle,
  actions,
  hasSeparator,
  onBack = navigateBack,
}: StackHeaderProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.stackHeader,
        hasSeparator && { borderBottomWidth: 1, borderBottomColor: colors.separator },
      ]}
    >
      <IconButton icon={ChevronLeft} label="Back" onPress={() => onBack()} />
      <HeaderTextGroup style={styles.stackTitle}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle && <Row>{subtitle}</Row>}
      </HeaderTextGroup>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  tabTitle: { flexShrink: 1 },
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 58,
    padding: spacing.xs,
    paddingRight: spacing.lg,
  },
  stackTitle: { flex: 1, gap: 2 },
});
