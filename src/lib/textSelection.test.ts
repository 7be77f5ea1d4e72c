import { replaceSelection } from './textSelection';

test.each([
  ['', undefined, 'Sam'],
  ['Hi', undefined, 'Hi Sam'],
  ['Hi , welcome', { start: 3, end: 3 }, 'Hi Sam, welcome'],
  ['Hi you there', { start: 3, end: 6 }, 'Hi Sam there'],
  ['called', { start: 0, end: 0 }, 'Sam called'],
])('inserting into %p at %p gives %p', (text, selection, expected) => {
  expect(replaceSelection(text, selection, 'Sam').text).toBe(expected);
});
