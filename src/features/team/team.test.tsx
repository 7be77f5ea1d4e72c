import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { randomUUID } from 'node:crypto';

import { buildUser } from '@/testing/factories';
import { buildErrorResponse, buildPage, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp, typeText } from '@/testing/renderApp';

const TEAMMATE = buildUser({ id: 'user-2', name: 'Jordan Park' });

function buildChat(overrides = {}) {
  return {
    id: randomUUID(),
    type: 'channel',
    name: 'client-service',
    createdById: TEAMMATE.id,
    memberIds: [buildUser().id, TEAMMATE.id],
    lastSequence: 1,
    lastActivityAt: '2027-01-13T14:00:00.123456Z',
    lastMessage: { authorId: randomUUID(), parentId: null, preview: 'x'.repeat(80) },
    pinnedBy: [],
    readSequence: 1,
    unreadCount: 0,
    version: 1,
    ...overrides,
  };
}

function createServer(chats = [buildChat({ id: 'chat-1' })]) {
  const server = new FakeServer();
  const message = {
    id: 'message-1',
    chatId: 'chat-1',
    authorId: server.user.id,
    parentId: null,
    sequence: 1,
    body: 'Sell 100',
    mentions: [],
    attachments: [],
    reactions: [],
    replyCount: 0,
    lastReplySequence: 0,
    createdAt: '2027-01-13T14:00:00Z',
    editedAt: null,
    deletedAt: null,
    version: 1,
  };
  const changeMessage = (change) => ({ ...message, ...change, version: 2 });
  server.on('GET /teammates', () => buildPage([server.user, TEAMMATE]));
  server.on('GET /chats', ({ query }) => buildPage(chats, query, 200));
  server.on('GET /chats/:id/messages', () => buildPage([message]));
  server.on('POST /chats/:id/messages', ({ body }) => ({ ...message, ...body, sequence: 2 }));
  server.on('PUT /chats/:id/pin', ({ body }) => ({
    ...chats[0],
    pinnedBy: body.isPinned ? [server.user.id] : [],
    version: 2,
  }));
  server.on('PATCH /chat-messages/:id', ({ body }) =>
    changeMessage({ ...body, editedAt: message.createdAt }),
  );
  server.on('DELETE /chat-messages/:id', () =>
    changeMessage({ body: '', deletedAt: message.createdAt }),
  );
  server.on('PUT /chat-messages/:id/reaction', ({ body }) =>
    changeMessage({ reactions: [{ emoji: body.emoji, userIds: [server.user.id] }] }),
  );
  return server;
}

async function chooseMenuItem(text, label) {
  fireEvent(await screen.findByText(text), 'longPress');
  await advanceTime(500);
  await pressButton(label);
}

test('all of 2,000 chats are available after a restart without a connection', async () => {
  const chats = Array.from({ length: 2000 }, (_, index) =>
    buildChat({ name: `household-${index}`, unreadCount: 1 }),
  );
  const server = createServer(chats);
  const services = await renderApp(server, { path: '/team' });
  await screen.findByText('Channels');
  await advanceTime(2000);
  screen.unmount();

  server.isReachable = false;
  await renderApp(server, { path: '/team', services });

  expect(await screen.findByRole('tab', { name: 'Team, 2000 new' })).toBeOnTheScreen();
});

test('pinning moves a chat to Pinned', async () => {
  await renderApp(createServer(), { path: '/team' });

  await chooseMenuItem('client-service', 'Pin');

  expect(await screen.findByRole('heading', { name: 'Pinned' })).toBeOnTheScreen();
});

test('a member who did not create the chat cannot remove others', async () => {
  await renderApp(createServer(), { path: '/chats/chat-1/details' });

  await pressButton(/^Jordan Park/);

  expect(await screen.findByText('Direct message')).toBeOnTheScreen();
  expect(screen.queryByText('Remove from channel')).toBeNull();
});

test('a slowly created channel does not replace a screen that opened later', async () => {
  const server = createServer();
  server.on(
    'POST /chats',
    ({ body }) => new Promise((resolve) => setTimeout(resolve, 5000, buildChat(body))),
  );
  await renderApp(server, { path: '/chats/new-channel' });
  await typeText('Name', 'taxes');
  await pressButton('Create channel');

  act(() => router.push('/settings'));
  await advanceTime(5000);

  expect(server.listRequests('POST /chats')).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('leaving Add members with a selection asks first', async () => {
  const server = createServer([buildChat({ id: 'chat-1', memberIds: [buildUser().id] })]);
  await renderApp(server, { path: '/chats/chat-1/add-members' });
  await pressButton(/Jordan Park/, 'checkbox');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a suggested mention is sent as the full name', async () => {
  const server = createServer();
  await renderApp(server, { path: '/chats/chat-1' });
  await typeText('Message', 'Thanks @jo');

  await pressButton('Mention Jordan Park');
  await pressButton('Send');

  expect(server.listRequests('POST /chats/:id/messages')[0].body.body).toBe('Thanks @Jordan Park');
});

test('a refused reply is flagged on its root message', async () => {
  const server = createServer();
  server.on('GET /chat-messages/:id/replies', () => buildPage([]));
  server.on('POST /chats/:id/messages', () => buildErrorResponse(422, 'Refused.'));
  await renderApp(server, { path: '/chats/chat-1' });
  await chooseMenuItem('Sell 100', 'Reply in thread');

  await typeText('Message', 'Done');
  await pressButton('Send');
  await pressButton('Back');

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('a drafted first reply leads back to its thread', async () => {
  const server = createServer();
  server.on('GET /chat-messages/:id/replies', () => buildPage([]));
  await renderApp(server, { path: '/chats/chat-1' });
  await chooseMenuItem('Sell 100', 'Reply in thread');
  await typeText('Message', 'At what');
  await pressButton('Back');

  await pressButton(/Draft/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('At what');
});

test('editing a message opens the keyboard', async () => {
  await renderApp(createServer(), { path: '/chats/chat-1' });

  await chooseMenuItem('Sell 100', 'Edit');

  expect(screen.getByLabelText('Message')).toHaveProp('autoFocus', true);
});

test('a failed rename is explained inside its sheet', async () => {
  const server = createServer();
  server.on('PATCH /chats/:id', () => buildErrorResponse(503, 'Try again.'));
  await renderApp(server, { path: '/chats/chat-1/details' });
  await pressButton('Rename');

  await pressButton('Save');

  const [sheet] = screen.getAllByLabelText('Rename channel');
  expect(within(sheet).getByText('Try again.')).toBeOnTheScreen();
});

test('an edited message is marked', async () => {
  await renderApp(createServer(), { path: '/chats/chat-1' });
  await chooseMenuItem('Sell 100', 'Edit');

  await typeText('Message', 'Sell 10');
  await pressButton('Send');

  expect(screen.getByText('Edited')).toBeOnTheScreen();
});

test('a failed edit keeps the typed text', async () => {
  const server = createServer();
  server.on('PATCH /chat-messages/:id', () => buildErrorResponse(503, 'Try again.'));
  await renderApp(server, { path: '/chats/chat-1' });
  await chooseMenuItem('Sell 100', 'Edit');

  await typeText('Message', 'Sell 10');
  await pressButton('Send');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Sell 10');
});

test('a deleted message leaves a tombstone', async () => {
  await renderApp(createServer(), { path: '/chats/chat-1' });

  await chooseMenuItem('Sell 100', 'Delete');
  await pressButton('Delete message');

  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
});

test('a reaction appears under its message', async () => {
  await renderApp(createServer(), { path: '/chats/chat-1' });

  await chooseMenuItem('Sell 100', 'Thumbs up');

  expect(await screen.findByRole('button', { name: 'Thumbs up from You' })).toBeOnTheScreen();
});
