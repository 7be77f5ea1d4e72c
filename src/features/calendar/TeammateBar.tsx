import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TeammateResponse } from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { ChoiceRow, Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme/tokens';

import type { FreeTime } from './schedules';

/** More columns than this leave no room for their labels on a phone. */
const MAX_TEAMMATE_COUNT = 4;

interface TeammateBarProps {
  teammates: readonly TeammateResponse[];
  selectedTeammates: readonly TeammateResponse[];
  freeTime: FreeTime | null;
  onChangeSelection(ids: string[]): void;
  onShowDay(day: Date): void;
  /** Undefined while today is shown. */
  onShowToday?(): void;
}

export function TeammateBar({
  teammates,
  selectedTeammates,
  freeTime,
  onChangeSelection,
  onShowDay,
  onShowToday,
}: TeammateBarProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedIds = selectedTeammates.map(({ id }) => id);
  const toggleTeammate = (id: string) =>
    onChangeSelection(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );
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
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {selectedTeammates.map(({ id, name }) => (
          <Chip
            key={id}
            icon={X}
            label={name}
            aria-label={`Remove ${name}`}
            isSelected
            onPress={() => toggleTeammate(id)}
          />
        ))}
      </ScrollView>
      {freeTime && <FreeTimeLabel {...freeTime} onShowDay={onShowDay} />}
      <Sheet isOpen={isPickerOpen} title="Compare with" onClose={() => setIsPickerOpen(false)}>
        <Section
          footer={`Choose up to ${MAX_TEAMMATE_COUNT}. You see when they’re busy, never what the event is.`}
        >
          {teammates.map(({ id, name }) => (
            <ChoiceRow
              key={id}
              role="checkbox"
              label={name}
              isSelected={selectedIds.includes(id)}
              disabled={selectedIds.length >= MAX_TEAMMATE_COUNT && !selectedIds.includes(id)}
              onPress={() => toggleTeammate(id)}
            />
          ))}
        </Section>
        <Button label="Done" onPress={() => setIsPickerOpen(false)} />
      </Sheet>
    </View>
  );
}

function FreeTimeLabel({ label, time, onShowDay }: FreeTime & Pick<TeammateBarProps, 'onShowDay'>) {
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
      onPress={() => onShowDay(time)}
      style={styles.freeTime}
    >
      <StatusLabel icon={CalendarCheck} color="accentSuccess" label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  freeTime: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
