import { findSendTimeError, listPresets } from './sendTimes';

// A Wednesday.
const NOW = new Date(2027, 0, 13, 10, 0);

test.each([
  [new Date(2027, 0, 13, 10, 1), 'Choose a time at least 2 minutes from now.'],
  [new Date(2027, 0, 13, 10, 2), undefined],
  [new Date(2028, 0, 13, 10, 0), undefined],
  [new Date(2028, 0, 13, 10, 1), 'Choose a time at most 1 year ahead.'],
])('the send time %p gives the error %p', (sendTime, expectedError) => {
  expect(findSendTimeError(sendTime, null, NOW)).toBe(expectedError);
});

test('a time after the chat network’s window is refused', () => {
  const windowEnd = new Date(2027, 0, 14, 8, 0);

  expect(findSendTimeError(windowEnd, windowEnd, NOW)).toMatch('closes tomorrow 8:00 AM');
});

test.each([
  [NOW, ['In 1 hour', 'Tomorrow 9 AM', 'Mon 9 AM']],
  [new Date(2027, 0, 17, 10, 0), ['In 1 hour', 'Tomorrow 9 AM', 'Jan 25, 9 AM']],
])('the presets at %p are distinct times', (now, expectedLabels) => {
  expect(listPresets(now).map(({ label }) => label)).toEqual(expectedLabels);
});
