import { buildConversation, buildMessage } from '@/testing/factories';
import { buildCall } from '@/testing/testCalls';

import { buildHistoryItems } from './historyItems';

test('a call goes between the messages before and after it', () => {
  const conversation = buildConversation();
  const messages = [
    buildMessage(conversation, { id: 'after', occurredAt: '2027-01-13T14:30:00Z' }),
    buildMessage(conversation, { id: 'before', occurredAt: '2027-01-13T13:30:00Z' }),
  ];
  const call = buildCall({ id: 'call', startedAt: '2027-01-13T14:00:00Z' });

  const items = buildHistoryItems(messages, [], [call]);

  expect(items.map(({ id }) => id)).toEqual(['before', 'call', 'after']);
});

test('an auto reply follows the text that it answers, although both have one timestamp', () => {
  const conversation = buildConversation();
  const text = buildMessage(conversation, { direction: 'in', status: 'received' });
  const reply = buildMessage(conversation, { kind: 'auto_reply' });

  const items = buildHistoryItems([text, reply], [], []);

  expect(items.map(({ id }) => id)).toEqual([text.id, reply.id]);
});
