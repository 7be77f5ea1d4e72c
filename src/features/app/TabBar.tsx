import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { CompactText } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }) {
  const colors = useColors();
  const surface = { backgroundColor: colors.groupedBackground, borderTopColor: colors.separator };

  function selectTab(routeName: string) {
    // A list scrolls to its top when this event names the tab that is already open.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, surface, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={state.routes[state.index]?.name === tab.routeName}
          onPress={() => selectTab(tab.routeName)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ tab: { label, icon, badgeCount }, isSelected, onPress }: TabButtonProps) {
  const colors = useColors();
  const color = isSelected ? 'textPrimary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount ? `${label}, ${badgeCount} new` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.controlFill }]}>
        <Icon icon={icon} size={22} color={color} />
        {badgeCount ? (
          <View style={[styles.badge, { backgroundColor: colors.accentInfo }]}>
            <CompactText variant="caption" font="semibold" color="textInverse">
              {badgeCount > 99 ? '99+' : badgeCount}
            </CompactText>
          </View>
        ) : null}
      </View>
      <CompactText variant="caption" font={isSelected ? 'semibold' : 'medium'} color={color}>
        {label}
      </CompactText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 7, paddingBottom: 4 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 30,
    borderRadius: radius.pill,
  },
  badge: {
    position: 'absolute',
    top: -3,
    left: 32,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
