import { formatFileSize, formatPlaybackTime, resampleWaveform } from './format';

test.each([
  [0, '0:00'],
  [59_600, '1:00'],
  [3_729_000, '1:02:09'],
])('%i ms reads %s', (durationMs, expectedText) => {
  expect(formatPlaybackTime(durationMs)).toBe(expectedText);
});

test.each([
  [3, '1 KB'],
  [999_600, '1.0 MB'],
])('%i bytes read %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test('each bar is the peak of its part, relative to the highest', () => {
  expect(resampleWaveform([10, 20, 40, 0], 2)).toEqual([0.5, 1]);
});

test('audio without levels has flat bars', () => {
  expect(resampleWaveform([], 2)).toEqual([0, 0]);
});
