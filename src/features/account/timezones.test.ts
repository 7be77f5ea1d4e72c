import { searchTimezones } from './timezones';

const TIMEZONES = [
  'America/Argentina/Buenos_Aires',
  'America/Chicago',
  'America/Sao_Paulo',
  'Europe/Lisbon',
];

test.each([
  ['buenos a', 'America/Argentina/Buenos_Aires'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['Central', 'America/Chicago'],
])('searching for "%s" finds %s', (search, expectedTimezone) => {
  expect(searchTimezones(TIMEZONES, search, 'America/Chicago')).toEqual([expectedTimezone]);
});

test('the current zone is offered without a search', () => {
  expect(searchTimezones(TIMEZONES, '', 'Europe/Lisbon')).toContain('Europe/Lisbon');
});
