import { act, screen } from '@testing-library/react-native';

import { buildConversation } from '@/testing/factories';
import { buildErrorResponse, buildPage, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';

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
