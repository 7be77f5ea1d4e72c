import { isSameDay } from 'date-fns/isSameDay';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import { DayMarker } from './DayMarker';
import { formatWeek } from './labels';

interface WeekStripProps {
  weekStart: Date;
  days: readonly Date[];
  /** Null in the week view, where the strip names the week instead of listing its days. */
  selectedDay: Date | null;
  today: Date;
  onSelectDay(day: Date): void;
  onShiftWeek(weekCount: number): void;
}

export function WeekStrip({
  weekStart,
  days,
  selectedDay,
  today,
  onSelectDay,
  onShiftWeek,
}: WeekStripProps) {
  return (
    <View style={styles.strip}>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        color="textSecondary"
        onPress={() => onShiftWeek(-1)}
      />
      {selectedDay ? (
        days.map((day) => (
          <View key={day.getDay()} style={styles.cell}>
            <DayMarker
              day={day}
              isToday={isSameDay(day, today)}
              isSelected={isSameDay(day, selectedDay)}
              onSelect={onSelectDay}
            />
          </View>
        ))
      ) : (
        <Text font="medium" align="center" style={[styles.cell, styles.week]}>
          {formatWeek(weekStart)}
        </Text>
      )}
      <IconButton
        icon={ChevronRight}
        label="Next week"
        color="textSecondary"
        onPress={() => onShiftWeek(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'flex-end' },
  cell: { flex: 1 },
  week: { alignSelf: 'center' },
});
