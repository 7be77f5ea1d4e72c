import { countSmsSegments } from './smsSegments';

test.each([
  ['no text', '', 0],
  ['160 GSM-7 characters', 'é'.repeat(160), 1],
  ['161 GSM-7 characters', 'a'.repeat(161), 2],
  ['307 GSM-7 characters', 'a'.repeat(307), 3],
  ['81 extension characters', '€'.repeat(81), 2],
  ['70 characters with a curly quote', `’${'a'.repeat(69)}`, 1],
  ['71 characters with a curly quote', `’${'a'.repeat(70)}`, 2],
  ['36 emoji', '😀'.repeat(36), 2],
])('the segment count of %s is correct', (_description, text, expectedCount) => {
  expect(countSmsSegments(text)).toBe(expectedCount);
});
