import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { StatusLabel } from '@/components/ui/Badge';
import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const BORDER_WIDTH = 1.5;

/** The id of the search result that opened this screen, from the route's parameters. */
export function useHighlightedId(): string | undefined {
  return useLocalSearchParams<{ highlightedId?: string }>().highlightedId;
}

/** Marks a search result among its neighbors, without moving it sideways. */
export function Highlight({
  isActive,
  children,
}: Pick<ViewProps, 'children'> & { isActive: boolean }) {
  const colors = useColors();
  if (!isActive) return children;
  return (
    <View testID="highlight" style={[styles.frame, { borderColor: colors.accentInfo }]}>
      <StatusLabel icon={Search} color="accentInfo" label="Search result" />
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    marginVertical: spacing.xs,
    padding: spacing.sm - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.card,
  },
});
