import { act, screen } from '@testing-library/react-native';

import { buildContact, buildConversation } from '@/testing/factories';
import { buildErrorResponse, buildPage, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp, typeText } from '@/testing/renderApp';

let server;

beforeEach(() => {
  server = new FakeServer();
});

test('an empty Inbox says how to start', async () => {
  await renderApp(server);

  expect(await screen.findByText('No conversations yet — start one with +')).toBeVisible();
});

test('a new conversation appears live with a text badge', async () => {
  await renderApp(server);

  act(() =>
    server.publish({
      type: 'conversation.updated',
      conversation: buildConversation({ unreadCount: 1 }),
    }),
  );

  expect(await screen.findByRole('button', { name: /Margaret Okafor/ })).toHaveTextContent(
    /Unread/,
  );
});

test('Retry loads the Inbox after an error', async () => {
  server.on('GET /conversations', () => buildErrorResponse(500, 'Something went wrong.'));
  await renderApp(server);
  server.on('GET /conversations', () => buildPage([buildConversation()]));

  await pressButton('Retry');

  expect(screen.getByText('Margaret Okafor')).toBeVisible();
});

test('an offline start shows the cached Inbox under a banner', async () => {
  server.conversations = [buildConversation()];
  const services = await renderApp(server);
  await advanceTime(2000);
  screen.unmount();

  services.connectivity.setHasNetwork(false);
  await renderApp(server, { services });

  expect(screen.getByText('Margaret Okafor')).toBeVisible();
  expect(screen.getByText('Offline')).toBeVisible();
});

test('a restart applies the events that were missed', async () => {
  const conversation = buildConversation();
  server.conversations = [conversation];
  const services = await renderApp(server);
  await advanceTime(2000);
  screen.unmount();

  server.publish({
    type: 'conversation.updated',
    conversation: { ...conversation, lastMessagePreview: 'Missed', version: 2 },
  });
  await renderApp(server, { services });

  expect(await screen.findByText('Missed')).toBeVisible();
});

describe('while offline', () => {
  beforeEach(async () => {
    const contacts = [buildContact({ name: 'José Marín', phone: '+17185550152' })];
    server.conversations = [buildConversation(), buildConversation({ contacts, unreadCount: 1 })];
    const services = await renderApp(server);
    act(() => services.connectivity.setHasNetwork(false));
  });

  test.each(['jose', '(718) 555'])('a search for %s narrows the cached Inbox', async (search) => {
    await typeText('Search Inbox', search);
    await advanceTime(500);

    expect(screen.getByText('José Marín')).toBeVisible();
    expect(screen.queryByText('Margaret Okafor')).toBeNull();
  });

  test('a filter narrows the cached Inbox', async () => {
    await pressButton('Unread', 'radio');

    expect(screen.getByText('José Marín')).toBeVisible();
    expect(screen.queryByText('Margaret Okafor')).toBeNull();
  });
});

describe('a conversation without messages', () => {
  beforeEach(async () => {
    const conversation = buildConversation({ lastMessageAt: null, lastMessagePreview: '' });
    server.on('GET /conversations/:id', () => conversation);
    await renderApp(server, { path: `/conversations/${conversation.id}` });
  });

  test('is not listed', async () => {
    await pressButton('Back');

    expect(screen.getByText('No conversations yet — start one with +')).toBeVisible();
  });

  test('is listed with its draft', async () => {
    await typeText('Message', 'Hi Margaret');

    await pressButton('Back');

    expect(screen.getByText('Draft: Hi Margaret')).toBeVisible();
  });

  test('is listed with the text that waits to be sent', async () => {
    server.on('POST /conversations/:id/messages', () => new Promise(() => {}));
    await typeText('Message', 'Hi Margaret');
    await pressButton('Send');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /You: Hi Margaret/ })).toHaveTextContent(
      /Waiting to send/,
    );
  });
});

test.each([
  ['carrier_rejected', 'Failed'],
  ['unconfirmed', 'Not confirmed'],
  ['canceled_by_advisor', 'Canceled'],
])('a last text with the status reason %s has the badge %s', async (reason, expectedLabel) => {
  server.conversations = [buildConversation({ lastMessageStatusReason: reason })];

  await renderApp(server);

  expect(await screen.findByText(expectedLabel)).toBeVisible();
});

test('a conversation with a request to verify has a badge', async () => {
  const conversation = buildConversation();
  server.conversations = [conversation];
  server.on('GET /callback-checks', () => buildPage([{ conversationId: conversation.id }]));

  await renderApp(server);

  expect(await screen.findByText('Verify by phone')).toBeVisible();
});

test('a link to a missing conversation offers no Retry', async () => {
  server.on('GET /conversations/:id', () => buildErrorResponse(404, 'It was not found.'));

  await renderApp(server, { path: '/conversations/missing' });

  expect(await screen.findByText('It was not found.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
