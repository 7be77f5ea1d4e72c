import { useQuery } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfWeek } from 'date-fns/startOfWeek';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/ui/headers';
import { EmptyState } from '@/components/ui/placeholders';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { listActiveColleagues, useDirectory } from '../team/directory';
import { CalendarNotices } from './CalendarNotices';
import { getInitialHour } from './dayLayout';
import { DayView } from './grid/DayView';
import { getDayInterval, parseInterval } from './intervals';
import { calendarConnectionQuery, createEventsQuery } from './queries';
import { TeammateBar } from './TeammateBar';
import { useCurrentMinute } from './useCurrentMinute';
import { useTeammateOverlay } from './useTeammateOverlay';
import { WeekStrip } from './WeekStrip';
import { WeekView } from './WeekView';

const VIEWS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

export function CalendarScreen() {
  const now = useCurrentMinute();
  const [view, setView] = useState<'day' | 'week'>('day');
  // Null follows the current day, also past midnight.
  const [chosenDay, setChosenDay] = useState<Date | null>(null);
  const [scrollTarget, setScrollTarget] = useState({ hour: getInitialHour(now, now) });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedDay = chosenDay ?? now;
  const weekStart = startOfWeek(selectedDay);
  const weekDays = Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));

  const teammates = listActiveColleagues(useDirectory());
  const selectedTeammates = teammates.filter(({ id }) => selectedIds.includes(id));
  const connection = useQuery(calendarConnectionQuery).data?.connection;
  const eventsQuery = useQuery(createEventsQuery(weekStart));
  const ownSchedule =
    eventsQuery.data && connection !== undefined
      ? {
          id: 'own',
          firstName: 'You',
          busyIntervals: eventsQuery.data.filter(({ isBusy }) => isBusy).map(parseInterval),
          knownInterval: connection && parseInterval(connection.knownPeriod),
        }
      : undefined;
  const { schedules, openIntervals, freeTime, notices } = useTeammateOverlay({
    teammates: selectedTeammates,
    ownSchedule,
    weekStart,
    selectedDay,
    now,
  });

  function selectDay(day: Date, hour = getInitialHour(day, now)) {
    setChosenDay(isSameDay(day, now) ? null : day);
    setScrollTarget({ hour });
  }

  function showDay(day: Date, hour?: number) {
    selectDay(day, hour);
    setView('day');
  }

  const isEmpty = connection === null && selectedTeammates.length === 0;
  const title = format(selectedDay, isSameYear(selectedDay, now) ? 'MMMM' : 'MMM yyyy');
  const viewControl = (
    <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
  );
  return (
    <Screen header={<TabHeader title={title} actions={viewControl} />}>
      <WeekStrip
        weekStart={weekStart}
        days={weekDays}
        selectedDay={view === 'day' ? selectedDay : null}
        today={now}
        onSelectDay={showDay}
        onShiftWeek={(weekCount) => selectDay(addDays(selectedDay, 7 * weekCount))}
      />
      <TeammateBar
        teammates={teammates}
        selectedTeammates={selectedTeammates}
        freeTime={freeTime}
        canSync={!isEmpty}
        onChangeSelection={setSelectedIds}
        onShowTime={(time) => showDay(time, Math.max(time.getHours() - 1, 0))}
        onShowToday={isSameDay(selectedDay, now) ? undefined : () => selectDay(now)}
      />
      {isEmpty ? (
        <ScrollView>
          <EmptyState
            icon={CalendarPlus}
            title="No calendar connected"
            description="See your events here. Teammates see only when you’re busy."
            action={{ label: 'Connect calendar', onPress: () => router.push('/settings/calendar') }}
          />
        </ScrollView>
      ) : (
        <>
          <CalendarNotices
            connection={connection}
            shownInterval={
              view === 'day' ? getDayInterval(selectedDay) : getDayInterval(weekStart, 7)
            }
            teammateNotices={notices}
          />
          <QueryContent query={eventsQuery}>
            {(events) =>
              view === 'day' ? (
                <DayView
                  {...{ events, schedules, openIntervals, now, scrollTarget }}
                  day={selectedDay}
                />
              ) : (
                <WeekView
                  key={weekStart.getTime()}
                  {...{ events, schedules, openIntervals, now }}
                  days={weekDays}
                  onSelectDay={showDay}
                />
              )
            }
          </QueryContent>
        </>
      )}
    </Screen>
  );
}
