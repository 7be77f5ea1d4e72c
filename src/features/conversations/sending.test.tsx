import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildContact, buildConversation, buildMessage } from '@/testing/factories';
import { buildErrorResponse, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp, typeText } from '@/testing/renderApp';

const SEND_ROUTE = 'POST /conversations/:id/messages';

let server;
let conversation;

beforeEach(() => {
  server = new FakeServer();
  conversation = buildConversation();
  server.conversations = [conversation];
});

const openConversation = (options = {}) =>
  renderApp(server, { path: `/conversations/${conversation.id}`, ...options });
const listSentBodies = () => server.listRequests(SEND_ROUTE).map(({ body }) => body.body);

async function sendText(text) {
  await typeText('Message', text);
  await pressButton('Send');
}

test('a sent text shows before the server responds', async () => {
  server.on(SEND_ROUTE, () => new Promise(() => {}));
  await openConversation();

  await sendText('On my way');

  expect(screen.getByText('On my way')).toBeVisible();
  expect(screen.getByText('Queued')).toBeVisible();
});

test('texts written offline survive a restart and go out in order', async () => {
  const services = await openConversation();
  act(() => services.connectivity.setHasNetwork(false));
  await sendText('First');
  await sendText('Second');
  screen.unmount();

  services.connectivity.setHasNetwork(true);
  await openConversation({ services });

  expect(listSentBodies()).toEqual(['First', 'Second']);
});

test('a text whose response was lost is sent again with the same id', async () => {
  server.on(SEND_ROUTE, () => Promise.reject(new TypeError('Network request failed')));
  await openConversation();

  await sendText('Hello');
  await advanceTime(1000);

  const [first, second] = server.listRequests(SEND_ROUTE);
  expect(second.body.id).toBe(first.body.id);
});

test('a refused text shows the cause with Retry', async () => {
  server.on(SEND_ROUTE, () => buildErrorResponse(500, 'Something went wrong.'));
  await openConversation();

  await sendText('Hello');

  expect(screen.getByText('Failed. Something went wrong.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('a 401 keeps the outbox for the next sign-in', async () => {
  server.on(SEND_ROUTE, () => buildErrorResponse(401, 'Sign in again to continue.'));
  await openConversation();
  await sendText('Hello');
  screen.unmount();

  server = Object.assign(new FakeServer(), { conversations: [conversation] });
  await openConversation();

  expect(listSentBodies()).toEqual(['Hello']);
});

describe('signing out with an unsent text', () => {
  let services;

  beforeEach(async () => {
    services = await openConversation();
    act(() => services.connectivity.setHasNetwork(false));
    await sendText('Hello');
    act(() => router.navigate('/more'));
    await pressButton('Sign out');
  });

  test('asks first', () => {
    expect(screen.getByText(/^1 message on this phone will be deleted/)).toBeVisible();
  });

  test('keeps the text when canceled', async () => {
    await pressButton('Cancel');

    act(() => services.connectivity.setHasNetwork(true));
    await advanceTime(500);

    expect(listSentBodies()).toEqual(['Hello']);
  });

  test('deletes the text when confirmed', async () => {
    await pressButton('Delete and sign out');
    await screen.findByLabelText('Work email');
    screen.unmount();

    await openConversation();

    expect(listSentBodies()).toEqual([]);
  });
});

test('a draft survives a restart', async () => {
  const services = await openConversation();
  await typeText('Message', 'Half a thought');
  screen.unmount();

  await openConversation({ services });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('a text over the limit is kept and cannot be sent', async () => {
  await openConversation();

  await typeText('Message', 'x'.repeat(1603));

  expect(screen.getByText('Too long by 3 characters.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('an opted-out contact disables the composer', async () => {
  conversation.contacts = [buildContact({ optedOut: true })];

  await openConversation();

  expect(screen.getByText('Contact opted out.')).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveProp('readOnly', true);
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('a failed text loses Retry when the contact opts out', async () => {
  server.messages = [buildMessage(conversation, { status: 'failed' })];
  await openConversation();
  await screen.findByRole('button', { name: 'Retry' });

  const contact = { ...conversation.contacts[0], optedOut: true, version: 2 };
  act(() => server.publish({ type: 'contact.updated', contact }));
  await advanceTime(100);

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('an unconfirmed text warns that the client may have it', async () => {
  server.messages = [buildMessage(conversation, { status: 'failed', statusReason: 'unconfirmed' })];

  await openConversation();

  expect(await screen.findByText('The client may already have it.')).toBeVisible();
});

test('the header shows whether the contact is in the firm’s CRM', async () => {
  server.on('GET /team', () => ({ crmConnected: true }));

  await openConversation();

  expect(await screen.findByText('Not in CRM')).toBeVisible();
});

test('the header of an unknown number leads to its name field', async () => {
  const contact = buildContact({ name: null, firstName: null });
  conversation.contacts = [contact];
  server.on('GET /contacts/:id', () => contact);
  await openConversation();

  await pressButton('Add name');

  expect(screen.getByLabelText('Full name')).toBeVisible();
});
