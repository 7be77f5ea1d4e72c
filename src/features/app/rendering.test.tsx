import { act, fireEvent, screen } from '@testing-library/react-native';

import * as bubbles from '@/components/common/messages/MessageBubble';
import * as listRows from '@/components/ui/ListRow';
import { buildContact, buildConversation, buildMessage } from '@/testing/factories';
import { buildPage, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp, typeText } from '@/testing/renderApp';

const NOW = '2027-01-13T15:00:00Z';
const ROW_HEIGHT = 80;

// Every Inbox row renders a ListRow and every message a MessageBubble, so a call is a render.
const renderListRow = jest.spyOn(listRows, 'ListRow');
const renderBubble = jest.spyOn(bubbles, 'MessageBubble');
const listRenderedTitles = () => [...new Set(renderListRow.mock.calls.map(([row]) => row.title))];
const listRenderedBodies = () => [...new Set(renderBubble.mock.calls.map(([row]) => row.body))];

let server;
let conversation;

beforeEach(() => {
  server = new FakeServer();
  server.conversations = Array.from({ length: 5 }, (_, index) =>
    buildConversation({
      contacts: [buildContact({ name: `Client ${index}` })],
      lastMessageAt: getPastTime(index),
    }),
  );
  conversation = server.conversations[3];
  server.messages = buildMessages(5);
});

/** Ten minutes apart, so that no two messages are drawn as a group. */
function getPastTime(index) {
  return new Date(Date.parse(NOW) - (index + 1) * 600_000).toISOString();
}

function buildMessages(messageCount) {
  return Array.from({ length: messageCount }, (_, index) =>
    buildMessage(conversation, { body: `Message ${index}`, occurredAt: getPastTime(index) }),
  );
}

async function openScreen(path) {
  await renderApp(server, { path });
  await advanceTime(1000);
  renderListRow.mockClear();
  renderBubble.mockClear();
}

const openConversation = () => openScreen(`/conversations/${conversation.id}`);

/** Publishes the events that the server does for an inbound text. */
async function receiveText(body) {
  const contact = { ...conversation.contacts[0], lastContactAt: NOW, version: 2 };
  const message = buildMessage(conversation, {
    body,
    direction: 'in',
    status: 'received',
    occurredAt: NOW,
  });
  const changes = { contacts: [contact], lastMessageAt: NOW, lastMessagePreview: body, version: 2 };
  act(() => {
    server.publish({ type: 'contact.updated', contact });
    server.publish({ type: 'message.new', message });
    server.publish({ type: 'conversation.updated', conversation: { ...conversation, ...changes } });
  });
  await advanceTime(100);
}

test('a new message renders only its own Inbox row', async () => {
  await openScreen('/');

  await receiveText('New');

  expect(listRenderedTitles()).toEqual(['Client 3']);
});

test('a keystroke in the search field renders no Inbox row', async () => {
  await openScreen('/');

  fireEvent.changeText(screen.getByPlaceholderText(/^Search/), 'C');

  expect(listRenderedTitles()).toEqual([]);
});

test('a new message renders only its own bubble', async () => {
  await openConversation();

  await receiveText('New');

  expect(listRenderedBodies()).toEqual(['New']);
});

test('sending renders only the sent bubble', async () => {
  await openConversation();

  await typeText('Message', 'On my way');
  await pressButton('Send');

  expect(listRenderedBodies()).toEqual(['On my way']);
});

test('a keystroke in the composer renders no bubble', async () => {
  await openConversation();

  await typeText('Message', 'O');

  expect(listRenderedBodies()).toEqual([]);
});

test('a cold start shows the cached Inbox before any response', async () => {
  const services = await renderApp(server);
  await advanceTime(2000);
  screen.unmount();

  server.fetch = () => new Promise(() => {});
  await renderApp(server, { services: { ...services, openSocket: () => ({ close() {} }) } });

  expect(screen.getByText('Client 0')).toBeVisible();
});

test('scrolling through 10,000 messages keeps the mounted rows bounded', async () => {
  const messages = buildMessages(10_000);
  server.on('GET /conversations/:id/messages', () => buildPage(messages, {}, messages.length));
  await openConversation();

  for (const index of [9000, 5000, 1000]) {
    const contentOffset = { x: 0, y: (messages.length - index) * ROW_HEIGHT };
    fireEvent.scroll(screen.getAllByText(/^Message \d+$/)[0], {
      nativeEvent: {
        contentOffset,
        contentSize: { width: 390, height: messages.length * ROW_HEIGHT },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await advanceTime(500);
  }

  expect(screen.getByText('Message 995')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(50);
});
