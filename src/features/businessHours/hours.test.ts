import { findRangeError, formatRange, suggestRange, summarizeHours, WEEKDAYS } from './hours';

const OFFICE_HOURS = { start: '09:00', end: '17:00' };
const NIGHT_HOURS = { start: '21:00', end: '02:00' };

function buildHours(openDays, ranges = [OFFICE_HOURS]) {
  return Object.fromEntries(WEEKDAYS.map((day) => [day, openDays.includes(day) ? ranges : []]));
}

test.each([
  [WEEKDAYS.slice(0, 5), 'Mon–Fri, 9–5'],
  [['tuesday'], 'Tue, 9–5'],
  [['monday', 'friday'], '2 days a week'],
  [[], 'Always closed'],
])('hours on %j are summarized as %s', (openDays, expectedSummary) => {
  expect(summarizeHours(buildHours(openDays))).toBe(expectedSummary);
});

test.each([
  [WEEKDAYS.slice(0, 5), 'Mon–Fri, 24 hours'],
  [WEEKDAYS, 'Always open'],
])('whole days on %j are summarized as %s', (openDays, expectedSummary) => {
  const ranges = [
    { start: '00:00', end: '12:00' },
    { start: '12:00', end: '00:00' },
  ];

  expect(summarizeHours(buildHours(openDays, ranges))).toBe(expectedSummary);
});

test('an overnight range says that it ends on the next day', () => {
  expect(formatRange(NIGHT_HOURS)).toBe('9:00 PM – 2:00 AM next day');
});

test.each([
  [[OFFICE_HOURS, { start: '17:00', end: '18:00' }], undefined],
  [[NIGHT_HOURS, OFFICE_HOURS], undefined],
  [[OFFICE_HOURS, { start: '16:00', end: '18:00' }], 'These hours overlap.'],
  [[NIGHT_HOURS, { start: '22:00', end: '23:00' }], 'These hours overlap.'],
  [[{ start: '09:00', end: '09:00' }], 'Opening and closing times must differ.'],
])('ranges %j have the error %s', (ranges, expectedError) => {
  expect(findRangeError(ranges)).toBe(expectedError);
});

test('a suggested range wraps at midnight', () => {
  expect(suggestRange([{ start: '18:00', end: '22:30' }])).toEqual({
    start: '23:30',
    end: '00:30',
  });
});
