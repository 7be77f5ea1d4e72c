import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { useIsOffline } from '@/sync/connection';
import { MIN_TARGET_SIZE } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { useCalendarRefresh } from './useCalendarRefresh';

/** The calendar opens scrolled to the present, where pulling down only scrolls. */
export function SyncButton() {
  const color = useColors().textSecondary;
  const isOffline = useIsOffline();
  const { refreshing, onRefresh } = useCalendarRefresh();
  if (refreshing)
    return <ActivityIndicator aria-label="Syncing" color={color} style={styles.spinner} />;
  return (
    <IconButton
      icon={RefreshCw}
      label="Sync calendar"
      color="textSecondary"
      disabled={isOffline}
      onPress={onRefresh}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE } });
