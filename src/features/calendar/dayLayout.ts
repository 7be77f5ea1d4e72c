import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import type { CalendarEventResponse } from '@/api/generated';

import { getDayInterval, parseInterval, type Interval } from './intervals';

const DAY_MINUTES = 24 * 60;
/** A shorter block could not hold its title or be tapped. */
const MIN_BLOCK_MINUTES = 30;
const FIRST_WORKING_HOUR = 8;
const LATEST_INITIAL_HOUR = 12;

export interface BlockPosition {
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnCount: number;
}

export function isAllDayEventOn({ startDate, endDate }: CalendarEventResponse, day: Date): boolean {
  const date = format(day, 'yyyy-MM-dd');
  return startDate !== null && endDate !== null && startDate <= date && date < endDate;
}

export function listTimedEvents(events: readonly CalendarEventResponse[]) {
  return events
    .filter(({ startDate }) => startDate === null)
    .map((event) => ({ ...parseInterval(event), event }));
}

/** Returns the `events` that touch `day`: those that last all day, then the others by start. */
export function listDayEvents(
  events: readonly CalendarEventResponse[],
  day: Date,
): CalendarEventResponse[] {
  return [
    ...events.filter((event) => isAllDayEventOn(event, day)),
    ...layOutBlocks(listTimedEvents(events), day).map(({ event }) => event),
  ];
}

/** By the clock, so that a block stays beside its hour label on a day of 23 or 25 hours. */
export function getMinuteOfDay(time: number): number {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

/** Returns the hour at which `day` opens: its working morning, or near `now` if it is today. */
export function getInitialHour(day: Date, now: Date): number {
  if (!isSameDay(day, now)) return FIRST_WORKING_HOUR;
  return Math.min(Math.max(now.getHours() - 2, FIRST_WORKING_HOUR), LATEST_INITIAL_HOUR);
}

/** Positions the `blocks` that touch `day`. Blocks that overlap share the width. */
export function layOutBlocks<Block extends Interval>(
  blocks: readonly Block[],
  day: Date,
): (Block & BlockPosition)[] {
  const bounds = getDayInterval(day);
  const positionedBlocks = blocks
    .filter(
      ({ start, end }) => start < bounds.end && (end > bounds.start || start === bounds.start),
    )
    .map((block) => ({ ...block, ...getMinutes(block, bounds), columnIndex: 0, columnCount: 1 }))
    .sort(
      (first, second) =>
        first.startMinute - second.startMinute || second.endMinute - first.endMinute,
    );
  let cluster: BlockPosition[] = [];
  let columnEnds: number[] = [];
  for (const block of positionedBlocks) {
    if (columnEnds.every((end) => end <= block.startMinute)) [cluster, columnEnds] = [[], []];
    const freeIndex = columnEnds.findIndex((end) => end <= block.startMinute);
    block.columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[block.columnIndex] = block.endMinute;
    cluster.push(block);
    for (const member of cluster) member.columnCount = columnEnds.length;
  }
  return positionedBlocks;
}

function getMinutes({ start, end }: Interval, day: Interval) {
  const latestStart = DAY_MINUTES - MIN_BLOCK_MINUTES;
  const startMinute = start < day.start ? 0 : Math.min(getMinuteOfDay(start), latestStart);
  const endMinute = end >= day.end ? DAY_MINUTES : getMinuteOfDay(end);
  return { startMinute, endMinute: Math.max(endMinute, startMinute + MIN_BLOCK_MINUTES) };
}
