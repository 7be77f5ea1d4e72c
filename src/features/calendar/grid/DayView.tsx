import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';

import type { CalendarEventResponse } from '@/api/generated';

import { isAllDayEventOn, layOutBlocks, listTimedEvents } from '../dayLayout';
import { clipIntervals, getDayInterval, type Interval } from '../intervals';
import { isScheduleKnown, listFreeIntervals, type Schedule } from '../schedules';
import { AllDayEvents, AvailabilityBlock, EventBlock } from './blocks';
import { CurrentTimeLine, TimeGrid, type ScrollTarget } from './TimeGrid';

interface DayViewProps {
  day: Date;
  events: readonly CalendarEventResponse[];
  schedules: readonly Schedule[];
  /** The firm's hours. A teammate is shown as free only within them. */
  openIntervals: readonly Interval[];
  now: Date;
  scrollTarget: ScrollTarget;
}

export function DayView({
  day,
  events,
  schedules,
  openIntervals,
  now,
  scrollTarget,
}: DayViewProps) {
  const allDayEvents = events.filter((event) => isAllDayEventOn(event, day));
  const bounds = getDayInterval(day);
  const dayOpenIntervals = clipIntervals(openIntervals, bounds);
  const knownSchedules = schedules.filter((schedule) => isScheduleKnown(schedule, bounds));
  return (
    <TimeGrid
      scrollTarget={scrollTarget}
      allDayContent={allDayEvents.length > 0 && <AllDayEvents events={allDayEvents} />}
    >
      <View style={styles.ownColumn}>
        {layOutBlocks(listTimedEvents(events), day).map((block) => (
          <EventBlock key={block.event.id} event={block.event} position={block} />
        ))}
      </View>
      {knownSchedules.map((schedule) => (
        <View key={schedule.id} style={styles.teammateColumn}>
          {layOutBlocks(listAvailability(schedule, dayOpenIntervals), day).map((block) => (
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

function listAvailability(schedule: Schedule, openIntervals: readonly Interval[]) {
  return [
    ...schedule.busyIntervals.map((interval) => ({ ...interval, isBusy: true })),
    ...listFreeIntervals(schedule, openIntervals).map((interval) => ({
      ...interval,
      isBusy: false,
    })),
  ];
}

const styles = StyleSheet.create({ ownColumn: { flex: 2.8 }, teammateColumn: { flex: 1 } });
