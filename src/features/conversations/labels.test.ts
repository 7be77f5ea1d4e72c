import { buildContact, buildConversation } from '@/testing/factories';

import { getConversationTitle } from './labels';

test.each([
  [['Tom Becker'], 'Tom Becker'],
  [['Linda Becker', 'Tom Becker'], 'Linda and Tom Becker'],
  [['Sam Reyes', 'Tom Becker'], 'Sam Reyes and Tom Becker'],
  [['Linda Becker', 'Sam Reyes', 'Tom Becker'], 'Linda, Sam and Tom'],
])('a conversation with %j is titled %s', (names, expectedTitle) => {
  const contacts = names.map((name) => buildContact({ name, firstName: name.split(' ')[0] }));

  expect(getConversationTitle(buildConversation({ contacts }))).toBe(expectedTitle);
});
