import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';

import type { CalendarEventResponse } from '@/api/generated';
import { spacing } from '@/theme/tokens';

import { isAllDayEventOn, layOutBlocks } from '../dayLayout';
import { getDayInterval, subtractIntervals, type Interval } from '../intervals';
import { isScheduleKnown, type Schedule } from '../schedules';
import { AllDayEvents, AvailabilityBlock, EventBlock, listTimedEvents } from './blocks';
import { CurrentTimeLine, TimeGrid } from './TimeGrid';

const LEFT_MARGIN = 60;
/** A shorter gap between two busy blocks has no room for its label. */
const MIN_FREE_DURATION_MS = 30 * 60_000;

interface DayViewProps {
  day: Date;
  events: readonly CalendarEventResponse[];
  schedules: readonly Schedule[];
  /** The firm's hours on `day`. A teammate is shown as free only within them. */
  openIntervals: readonly Interval[];
  now: Date;
}

export function DayView({ day, events, schedules, openIntervals, now }: DayViewProps) {
  const allDayEvents = events.filter((event) => isAllDayEventOn(event, day));
  const knownSchedules = schedules.filter((schedule) =>
    isScheduleKnown(schedule, getDayInterval(day)),
  );
  return (
    <TimeGrid
      leftMargin={LEFT_MARGIN}
      rightMargin={spacing.lg}
      now={now}
      allDayContent={allDayEvents.length > 0 && <AllDayEvents events={allDayEvents} />}
    >
      <View style={styles.ownColumn}>
        {layOutBlocks(listTimedEvents(events), day).map((block) => (
          <EventBlock key={block.event.id} event={block.event} position={block} />
        ))}
      </View>
      {knownSchedules.map((schedule) => (
        <View key={schedule.id} style={styles.teammateColumn}>
          {layOutBlocks(listAvailability(schedule, openIntervals), day).map((block) => (
            <AvailabilityBlock
              key={block.start}
              name={schedule.firstName}
              isBusy={block.isBusy}
              position={block}
              isNarrow={knownSchedules.length > 2}
            />
          ))}
        </View>
      ))}
      {isSameDay(day, now) && <CurrentTimeLine now={now} />}
    </TimeGrid>
  );
}

function listAvailability({ busyIntervals }: Schedule, openIntervals: readonly Interval[]) {
  const freeIntervals = subtractIntervals(openIntervals, busyIntervals).filter(
    ({ start, end }) => end - start >= MIN_FREE_DURATION_MS,
  );
  return [
    ...busyIntervals.map((interval) => ({ ...interval, isBusy: true })),
    ...freeIntervals.map((interval) => ({ ...interval, isBusy: false })),
  ];
}

const styles = StyleSheet.create({ ownColumn: { flex: 2.8 }, teammateColumn: { flex: 1 } });
