import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildContact, buildConversation, buildMessage } from '@/testing/factories';
import { buildErrorResponse, buildPage, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp, typeText } from '@/testing/renderApp';

const SEND_ROUTE = 'POST /conversations/:id/messages';
const REVIEW = {
  id: 'template-1',
  scope: 'team',
  name: 'Annual review',
  body: 'Hi {first_name}, time for your review.',
  approvedName: 'annual_review',
  version: 1,
};
const BOOKING = {
  ...REVIEW,
  id: 'template-2',
  name: 'Booking',
  body: 'Book at {booking_link}',
  approvedName: null,
};
const tom = buildContact({ name: 'Tom Becker', firstName: 'Tom', phone: '+19145550121' });
const linda = buildContact({ name: 'Linda Becker', firstName: 'Linda', phone: '+19145550122' });
const sam = buildContact({ name: 'Sam Reyes', firstName: 'Sam', phone: '+19145550123' });

let server;
let conversation;

beforeEach(() => {
  server = new FakeServer();
  conversation = buildConversation();
  server.conversations = [conversation];
  server.on('GET /templates', () => buildPage([REVIEW, BOOKING]));
  server.on('PATCH /me', ({ body }) => ({ ...server.user, ...body }));
  server.on('POST /conversations', () => conversation);
});

function openConversation(overrides = {}) {
  Object.assign(conversation, overrides);
  return renderApp(server, { path: `/conversations/${conversation.id}` });
}

const getLastRequestBody = (route) => server.listRequests(route).at(-1)?.body;

describe('templates', () => {
  test('a picked template is sent with its variables filled in', async () => {
    await openConversation();

    await pressButton('Insert template');
    await pressButton(/Annual review/);
    await pressButton('Send');

    expect(getLastRequestBody(SEND_ROUTE)).toMatchObject({
      body: 'Hi Margaret, time for your review.',
      templateId: REVIEW.id,
    });
  });

  test('a template written from the picker is inserted', async () => {
    server.on('POST /templates', ({ body }) => ({ ...body, version: 1 }));
    await openConversation();
    await pressButton('Insert template');
    await pressButton('New template');
    await typeText('Name', 'Greeting');
    await typeText('Message', 'Hello {first_name}');

    await pressButton('Save');
    await advanceTime(500);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello Margaret');
  });

  test('a slash command is replaced by the template that it finds', async () => {
    await openConversation();

    await typeText('Message', '/ann');
    await pressButton(/Annual review/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(/^Hi Margaret/);
  });

  test('a slash command cannot be sent as a text', async () => {
    await openConversation();

    await typeText('Message', '/ann');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a variable without a value is named and blocks sending', async () => {
    await openConversation({ contacts: [buildContact({ name: null, firstName: null })] });

    await typeText('Message', 'Hi {first_name}');

    expect(screen.getByText('{first_name} has no value for (212) 555-0134.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

test('a missing meeting link is set up in place and inserted', async () => {
  await openConversation();
  await typeText('Message', 'Pick a time:');

  await pressButton('Insert meeting link');
  await typeText('Booking page address', 'meet.example.com/alex');
  await pressButton('Save');
  await advanceTime(500);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'Pick a time: https://meet.example.com/alex',
  );
});

describe('scheduling', () => {
  async function scheduleText(text) {
    await typeText('Message', text);
    await pressButton('Schedule message');
    fireEvent(screen.getByLabelText('Cancel if they reply first'), 'valueChange', true);
    await pressButton('Schedule');
  }

  test('a message scheduled offline reaches the server on reconnect', async () => {
    const services = await openConversation();
    act(() => services.connectivity.setHasNetwork(false));
    await scheduleText('Did you sign?');

    act(() => services.connectivity.setHasNetwork(true));
    await advanceTime(100);

    expect(getLastRequestBody(SEND_ROUTE)).toMatchObject({
      scheduledFor: '2027-01-13T16:00:00.000Z',
      cancelsOnReply: true,
      lastInboundAt: conversation.lastInboundAt,
    });
  });

  test('a message that missed its time can return to the composer', async () => {
    server.on(SEND_ROUTE, () => buildErrorResponse(422, 'Its send time has passed.'));
    await openConversation();
    await scheduleText('Did you sign?');

    await pressButton('Edit');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Did you sign?');
  });
});

describe('groups', () => {
  test('an inbound message names its sender', async () => {
    const overrides = { direction: 'in', status: 'received', senderContactId: linda.id };
    server.messages = [buildMessage(conversation, overrides)];

    await openConversation({ contacts: [tom, linda] });

    expect(await screen.findByText('Linda Becker')).toBeVisible();
  });

  test('recipients are listed by delivery state', async () => {
    const deliveries = [
      { contactId: tom.id, status: 'delivered', statusReason: null },
      { contactId: linda.id, status: 'delivered', statusReason: null },
      { contactId: sam.id, status: 'failed', statusReason: 'carrier_rejected' },
    ];
    server.messages = [buildMessage(conversation, { status: 'failed', deliveries })];

    await openConversation({ contacts: [tom, linda, sam] });

    expect(await screen.findByText('Delivered: Tom and Linda')).toBeVisible();
    expect(screen.getByText('Failed: Sam')).toBeVisible();
  });

  test('a group of more than ten has no composer', async () => {
    await openConversation({ contacts: Array.from({ length: 11 }, () => buildContact()) });

    expect(screen.getByText('This group is too large to text')).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('a new group leaves out the participant who opted out', async () => {
    await openConversation({ contacts: [tom, linda, { ...sam, optedOut: true }] });

    await pressButton('Start a group without Sam');

    expect(getLastRequestBody('POST /conversations').phones).toEqual([tom.phone, linda.phone]);
  });
});

describe('the chat network', () => {
  test('a contact who is on it gets a choice of channel', async () => {
    server.contacts = [{ ...tom, chatNetworkId: 'tom.becker' }];
    await renderApp(server, { path: '/conversations/new' });

    await pressButton(/Tom Becker/);
    await pressButton('Chat network');

    expect(getLastRequestBody('POST /conversations').channel).toBe('chat_network');
  });

  test('the composer closes with the 24-hour window', async () => {
    await openConversation({ channel: 'chat_network', lastInboundAt: '2027-01-12T15:00:10Z' });
    expect(screen.getByLabelText('Message')).toBeVisible();

    await advanceTime(15_000);

    expect(screen.getByText('The 24-hour window is closed')).toBeVisible();
  });

  test('only an approved template can be sent outside the window', async () => {
    await openConversation({ channel: 'chat_network', lastInboundAt: null });

    await pressButton('Choose an approved template');
    expect(screen.queryByText('Booking')).toBeNull();
    await pressButton(/Annual review/);
    await pressButton('Send now');
    await advanceTime(500);

    expect(getLastRequestBody(SEND_ROUTE).templateId).toBe(REVIEW.id);
  });
});

test.each([
  ['auto_reply', 'Auto reply'],
  ['automation', 'Automation'],
])('a message of kind %s is labeled', async (kind, expectedLabel) => {
  server.messages = [buildMessage(conversation, { kind })];

  await openConversation();

  expect(await screen.findByText(expectedLabel)).toBeVisible();
});
