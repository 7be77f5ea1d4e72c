import fc from 'fast-check';

import { isAllDayEventOn, layOutBlocks, listDayEvents } from './dayLayout';
import { findFreeTime } from './intervals';
import { describeFreeTime } from './schedules';

const DAY = new Date(2027, 0, 13);

const getTime = (hour) => DAY.getTime() + hour * 3_600_000;
const buildInterval = (startHour, endHour) => ({
  start: getTime(startHour),
  end: getTime(endHour),
});
const buildSchedule = (firstName, busyIntervals, knownInterval = buildInterval(0, 24)) => ({
  firstName,
  busyIntervals,
  knownInterval,
});

test('no two blocks cover each other', () => {
  const intervals = fc
    .tuple(fc.integer({ min: -8, max: 100 }), fc.nat(20))
    .map(([start, length]) => buildInterval(start / 4, (start + length) / 4));
  const getLeft = (block) => block.columnIndex / block.columnCount;
  const getRight = (block) => (block.columnIndex + 1) / block.columnCount;
  const isCovering = (first, second) =>
    first !== second &&
    Math.max(first.startMinute, second.startMinute) < Math.min(first.endMinute, second.endMinute) &&
    Math.max(getLeft(first), getLeft(second)) < Math.min(getRight(first), getRight(second));

  fc.assert(
    fc.property(fc.array(intervals), (items) => {
      const blocks = layOutBlocks(items, DAY);
      expect(blocks.filter((first) => blocks.some((second) => isCovering(first, second)))).toEqual(
        [],
      );
    }),
    { seed: 1 },
  );
});

test('back-to-back events each take the whole width', () => {
  const blocks = layOutBlocks([buildInterval(9, 10), buildInterval(10, 11)], DAY);

  expect(blocks.map(({ columnCount }) => columnCount)).toEqual([1, 1]);
});

test('an overnight event is cut at midnight', () => {
  expect(layOutBlocks([buildInterval(-2, 6)], DAY)).toMatchObject([
    { startMinute: 0, endMinute: 360 },
  ]);
});

test('an all-day event is not on its end date', () => {
  expect(isAllDayEventOn({ startDate: '2027-01-12', endDate: '2027-01-13' }, DAY)).toBe(false);
});

test('a day lists its all-day events first', () => {
  const meeting = {
    start: new Date(getTime(-2)).toJSON(),
    end: new Date(getTime(6)).toJSON(),
    startDate: null,
  };
  const holiday = { startDate: '2027-01-13', endDate: '2027-01-14' };

  expect(listDayEvents([meeting, holiday], DAY)).toEqual([holiday, meeting]);
});

test('a gap under 30 minutes is not a free time', () => {
  const busyIntervals = [buildInterval(9, 10), buildInterval(10.25, 11.1)];

  expect(findFreeTime([buildInterval(9, 17)], busyIntervals)).toEqual(new Date(getTime(11.25)));
});

test('the free time suits everyone', () => {
  const schedules = [
    buildSchedule('You', [buildInterval(10, 11)]),
    buildSchedule('Jordan', [buildInterval(9, 10.5)]),
  ];

  expect(describeFreeTime(schedules, [buildInterval(9, 17)], DAY).label).toBe(
    'Both free at 11:00 AM',
  );
});

test('a teammate without a calendar is not called free', () => {
  const schedules = ['You', 'Jordan'].map((name) => buildSchedule(name, []));

  const { label } = describeFreeTime(
    [...schedules, buildSchedule('Renee', [], null)],
    [buildInterval(9, 17)],
    DAY,
  );

  expect(label).toBe('You and Jordan free at 9:00 AM');
});

test('a time past the synced period is not free', () => {
  const schedules = [buildSchedule('You', []), buildSchedule('Jordan', [])];

  expect(describeFreeTime(schedules, [buildInterval(33, 41)], DAY).time).toBeNull();
});
