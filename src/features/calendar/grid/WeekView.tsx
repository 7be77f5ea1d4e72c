import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';

import type { CalendarEventResponse } from '@/api/generated';
import { useColors } from '@/theme/useColors';

import { isAllDayEventOn, layOutBlocks } from '../dayLayout';
import type { Schedule } from '../schedules';
import { AllDayEvents, AvailabilityBlock, EventBlock, listTimedEvents } from './blocks';
import { WEEK_LEFT_MARGIN, WEEK_RIGHT_MARGIN } from './dimensions';
import { CurrentTimeLine, TimeGrid } from './TimeGrid';

interface WeekViewProps {
  days: readonly Date[];
  events: readonly CalendarEventResponse[];
  schedules: readonly Schedule[];
  now: Date;
}

/** Teammates' busy blocks share each day's column with the user's events. */
export function WeekView({ days, events, schedules, now }: WeekViewProps) {
  const borderColor = useColors().separator;
  const allDayEvents = days.map((day) => events.filter((event) => isAllDayEventOn(event, day)));
  const blocks = [
    ...listTimedEvents(events),
    ...schedules.flatMap((schedule) =>
      schedule.busyIntervals.map((interval) => ({ ...interval, schedule })),
    ),
  ];
  return (
    <TimeGrid
      leftMargin={WEEK_LEFT_MARGIN}
      rightMargin={WEEK_RIGHT_MARGIN}
      now={now}
      allDayContent={
        allDayEvents.flat().length > 0 &&
        allDayEvents.map((dayEvents, index) => (
          <AllDayEvents key={index} events={dayEvents} isNarrow />
        ))
      }
    >
      {days.map((day) => (
        <View key={day.getDay()} style={[styles.column, { borderColor }]}>
          {layOutBlocks(blocks, day).map((block) =>
            'event' in block ? (
              <EventBlock key={block.event.id} event={block.event} position={block} isNarrow />
            ) : (
              <AvailabilityBlock
                key={`${block.schedule.id}-${block.start}`}
                name={block.schedule.firstName}
                isBusy
                position={block}
                isNarrow
              />
            ),
          )}
          {isSameDay(day, now) && <CurrentTimeLine now={now} />}
        </View>
      ))}
    </TimeGrid>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderRightWidth: StyleSheet.hairlineWidth },
});
