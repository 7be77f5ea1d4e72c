import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { CompactText } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playHaptic } from '@/lib/haptics';
import { radius } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

interface DayMarkerProps {
  day: Date;
  isToday: boolean;
  isSelected?: boolean;
  onSelect(day: Date): void;
}

/** A weekday above its date. It opens that day, and is as wide as its parent. */
export function DayMarker({ day, isToday, isSelected, onSelect }: DayMarkerProps) {
  const colors = useColors();
  const states = `${isToday ? ', today' : ''}${isSelected ? ', selected' : ''}`;
  return (
    <Touchable
      aria-label={format(day, 'EEEE, MMMM d') + states}
      onPress={() => {
        playHaptic('selection');
        onSelect(day);
      }}
      style={styles.marker}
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
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', gap: 2, paddingBottom: 2 },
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
