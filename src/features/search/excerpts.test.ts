import { buildExcerpt } from './excerpts';

test('the match keeps its case and accents', () => {
  expect(buildExcerpt('Call José today', 'jose')).toEqual({
    before: 'Call ',
    match: 'José',
    after: ' today',
  });
});

test('a late match is preceded by a few whole words', () => {
  const text = 'Before we meet next week, please think about the Roth';

  expect(buildExcerpt(text, 'roth').before).toBe('…think about the ');
});

test('emoji and combining accents do not shift the match', () => {
  expect(buildExcerpt('😀 cafe\u0301 401(k)', '401(k)').match).toBe('401(k)');
});

test('text without a match is shown from its start', () => {
  expect(buildExcerpt('Søren', 'soren')).toEqual({ before: '', match: '', after: 'Søren' });
});
