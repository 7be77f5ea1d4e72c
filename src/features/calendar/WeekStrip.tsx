import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { CompactText } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playHaptic } from '@/lib/haptics';
import { radius } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { WEEK_LEFT_MARGIN, WEEK_RIGHT_MARGIN } from './grid/dimensions';

interface WeekStripProps {
  days: readonly Date[];
  selectedDay: Date | null;
  today: Date;
  onSelectDay(day: Date): void;
  onShiftWeek(weekCount: number): void;
}

/** In the week view, it is also the heading of the columns. */
export function WeekStrip({ days, selectedDay, today, onSelectDay, onShiftWeek }: WeekStripProps) {
  const colors = useColors();
  return (
    <View style={styles.strip}>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        color="textSecondary"
        onPress={() => onShiftWeek(-1)}
        style={{ width: WEEK_LEFT_MARGIN }}
      />
      {days.map((day) => {
        const isSelected = selectedDay !== null && isSameDay(day, selectedDay);
        const isToday = isSameDay(day, today);
        const states = `${isToday ? ', today' : ''}${isSelected ? ', selected' : ''}`;
        return (
          <Touchable
            key={day.getDay()}
            aria-label={format(day, 'EEEE, MMMM d') + states}
            onPress={() => {
              playHaptic('selection');
              onSelectDay(day);
            }}
            style={styles.day}
          >
            <CompactText variant="caption" color="textSecondary">
              {format(day, 'EEE')}
            </CompactText>
            <View
              style={[
                styles.date,
                isToday && { borderColor: colors.textPrimary },
                isSelected && { backgroundColor: colors.textPrimary },
              ]}
            >
              <CompactText font="medium" color={isSelected ? 'textInverse' : 'textPrimary'}>
                {day.getDate()}
              </CompactText>
            </View>
          </Touchable>
        );
      })}
      <IconButton
        icon={ChevronRight}
        label="Next week"
        color="textSecondary"
        hitSlop={{ left: 8 }}
        onPress={() => onShiftWeek(1)}
        style={{ width: WEEK_RIGHT_MARGIN }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: 2 },
  date: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 40,
    aspectRatio: 1,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
