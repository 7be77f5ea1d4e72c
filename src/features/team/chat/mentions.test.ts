import { completeMention, suggestMentions } from './mentions';

const MEMBERS = [{ name: 'Jordan Park' }, { name: 'Renée Dubois' }];

test.each([
  ['@', ['Jordan Park', 'Renée Dubois']],
  ['Ask @renee', ['Renée Dubois']],
  ['@r', ['Renée Dubois']],
  ['@Jordan P', ['Jordan Park']],
  ['@Jordan Park ', []],
  ['desk@jo', []],
  ['Buy @ 40', []],
])('"%s" suggests %j', (text, expectedNames) => {
  const names = suggestMentions(text, text.length, MEMBERS).map(({ name }) => name);

  expect(names).toEqual(expectedNames);
});

test('completing a mention keeps the text after the cursor', () => {
  expect(completeMention('Ask @jo today', 7, 'Jordan Park').text).toBe('Ask @Jordan Park today');
});
