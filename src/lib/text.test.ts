import { getInitials } from './text';

test.each([
  ['Margaret Okafor', 'MO'],
  ['Dr. Ruth Feldman', 'RF'],
  ['Walter Hughes, Jr.', 'WH'],
  ['Drew', 'D'],
])('the initials of %s are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
