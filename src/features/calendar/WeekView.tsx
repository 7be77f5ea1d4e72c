import { isSameDay } from 'date-fns/isSameDay';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { CalendarEventResponse } from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint, MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { listDayEvents } from './dayLayout';
import { DayMarker } from './DayMarker';
import { showEventDetails } from './eventDetails';
import { clipIntervals, getDayInterval, type Interval } from './intervals';
import { describeEvent, formatEventDetails, formatTimeRanges, getEventTitle } from './labels';
import { isScheduleKnown, listFreeIntervals, type Schedule } from './schedules';
import { useCalendarRefresh } from './useCalendarRefresh';

const SEPARATOR_WIDTH = 1;

interface WeekViewProps {
  days: readonly Date[];
  events: readonly CalendarEventResponse[];
  schedules: readonly Schedule[];
  /** The firm's hours. A teammate is shown as free only within them. */
  openIntervals: readonly Interval[];
  now: Date;
  onSelectDay(day: Date): void;
}

/** An agenda, because seven columns leave no room for a title on a phone. It opens on today. */
export function WeekView({
  days,
  events,
  schedules,
  openIntervals,
  now,
  onSelectDay,
}: WeekViewProps) {
  const borderTopColor = useColors().separator;
  const refreshProps = useCalendarRefresh();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasUserScrolledRef = useRef(false);

  // At every layout until the user scrolls, because teammates' times make earlier days taller.
  function scrollToDay({ nativeEvent }: LayoutChangeEvent) {
    if (hasUserScrolledRef.current) return;
    const y = nativeEvent.layout.y + SEPARATOR_WIDTH;
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onScrollBeginDrag={() => (hasUserScrolledRef.current = true)}
      refreshControl={<RefreshControl {...refreshProps} />}
      style={[styles.agenda, { borderTopColor }]}
    >
      {days.map((day) => {
        const bounds = getDayInterval(day);
        const dayEvents = listDayEvents(events, day);
        const isToday = isSameDay(day, now);
        return (
          <View
            key={day.getDay()}
            onLayout={isToday ? scrollToDay : undefined}
            style={[styles.day, { borderTopColor }]}
          >
            <View style={styles.marker}>
              <DayMarker day={day} isToday={isToday} onSelect={onSelectDay} />
            </View>
            <Column gap="xs" style={styles.entries}>
              {dayEvents.map((event) => (
                <EventEntry key={event.id} event={event} />
              ))}
              {dayEvents.length === 0 && (
                <Text variant="secondary" color="textSecondary">
                  No events
                </Text>
              )}
              {schedules
                .filter((schedule) => isScheduleKnown(schedule, bounds))
                .map((schedule) => (
                  <AvailabilityEntry
                    key={schedule.id}
                    name={schedule.firstName}
                    busyIntervals={clipIntervals(schedule.busyIntervals, bounds)}
                    freeIntervals={listFreeIntervals(
                      schedule,
                      clipIntervals(openIntervals, bounds),
                    )}
                  />
                ))}
            </Column>
          </View>
        );
      })}
    </ScrollView>
  );
}

function EventEntry({ event }: { event: CalendarEventResponse }) {
  const backgroundColor = getTint(useColors().accentInfo);
  return (
    <Touchable
      aria-label={describeEvent(event)}
      onPress={() => showEventDetails(event)}
      style={[styles.entry, { backgroundColor }]}
    >
      <Text variant="secondary" font="medium" color="accentInfo" numberOfLines={2}>
        {getEventTitle(event)}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {formatEventDetails(event)}
      </Text>
    </Touchable>
  );
}

interface AvailabilityEntryProps {
  name: string;
  busyIntervals: Interval[];
  freeIntervals: Interval[];
}

function AvailabilityEntry({ name, busyIntervals, freeIntervals }: AvailabilityEntryProps) {
  const borderColor = useColors().separator;
  if (busyIntervals.length === 0 && freeIntervals.length === 0) return null;
  return (
    <View accessible style={[styles.entry, styles.availability, { borderColor }]}>
      <Text variant="secondary" font="medium">
        {name}
      </Text>
      {freeIntervals.length > 0 && (
        <StatusLabel
          icon={CircleCheck}
          color="accentSuccess"
          label={`Free ${formatTimeRanges(freeIntervals)}`}
        />
      )}
      {busyIntervals.length > 0 && (
        <StatusLabel icon={CircleMinus} label={`Busy ${formatTimeRanges(busyIntervals)}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  agenda: { borderTopWidth: SEPARATOR_WIDTH },
  day: {
    flexDirection: 'row',
    gap: spacing.sm,
    // Hides the first day's separator under the agenda's own.
    marginTop: -SEPARATOR_WIDTH,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderTopWidth: SEPARATOR_WIDTH,
  },
  marker: { width: MIN_TARGET_SIZE },
  entries: { flex: 1, justifyContent: 'center' },
  entry: {
    gap: 2,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  availability: { borderWidth: 1 },
});
