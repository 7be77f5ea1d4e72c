import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TeammateResponse } from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chips';
import { Touchable } from '@/components/ui/Touchable';
import { toggleSelection } from '@/lib/selection';
import { spacing } from '@/theme/tokens';

import { pickTeammates } from './pickTeammates';
import type { FreeTime } from './schedules';
import { SyncButton } from './SyncButton';

interface TeammateBarProps {
  teammates: readonly TeammateResponse[];
  selectedTeammates: readonly TeammateResponse[];
  freeTime: FreeTime | null;
  canSync: boolean;
  onChangeSelection(ids: string[]): void;
  onShowTime(time: Date): void;
  /** Undefined while today is shown. */
  onShowToday?(): void;
}

export function TeammateBar({
  teammates,
  selectedTeammates,
  freeTime,
  canSync,
  onChangeSelection,
  onShowTime,
  onShowToday,
}: TeammateBarProps) {
  const selectedIds = selectedTeammates.map(({ id }) => id);

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {onShowToday && <Chip label="Today" onPress={onShowToday} />}
        {teammates.length > 0 && (
          <Chip
            icon={Plus}
            label="Teammate"
            aria-label="Add teammate"
            onPress={() =>
              pickTeammates({ teammates, initialIds: selectedIds, onChange: onChangeSelection })
            }
          />
        )}
        {selectedTeammates.map(({ id, name }) => (
          <Chip
            key={id}
            icon={X}
            label={name}
            aria-label={`Remove ${name}`}
            isSelected
            onPress={() => onChangeSelection(toggleSelection(selectedIds, id))}
          />
        ))}
        <View style={styles.sync}>{canSync && <SyncButton />}</View>
      </ScrollView>
      {freeTime && <FreeTimeLabel {...freeTime} onShowTime={onShowTime} />}
    </View>
  );
}

function FreeTimeLabel({
  label,
  time,
  onShowTime,
}: FreeTime & Pick<TeammateBarProps, 'onShowTime'>) {
  if (!time) {
    return (
      <View style={styles.freeTime}>
        <StatusLabel icon={CalendarX} label={label} />
      </View>
    );
  }
  return (
    <Touchable
      hitSlop={{ top: 4, bottom: 16 }}
      onPress={() => onShowTime(time)}
      style={styles.freeTime}
    >
      <StatusLabel icon={CalendarCheck} color="accentSuccess" label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, gap: spacing.sm, paddingLeft: spacing.lg, paddingBottom: spacing.xs },
  sync: { marginLeft: 'auto', justifyContent: 'center' },
  freeTime: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
