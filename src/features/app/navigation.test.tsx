import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildContact, buildConversation } from '@/testing/factories';
import { buildPage, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';

const SAVE_DURATION_MS = 5000;

let server;
let contact;

beforeEach(() => {
  server = new FakeServer();
  contact = buildContact();
  server.conversations = [buildConversation({ contacts: [contact] })];
  server.on('GET /contacts/:id', () => contact);
  server.on('GET /contacts/:id/consent-changes', () => buildPage([]));
});

test.each([
  ['Text', 'Text'],
  ['the conversation’s row', /^SMS/],
])('%s in a contact’s details returns to the conversation beneath them', async (_, buttonName) => {
  await renderApp(server);
  await pressButton(/Margaret Okafor/);
  await pressButton('Contact details');

  await pressButton(buttonName);
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('Text in a participant’s details opens their conversation above the group', async () => {
  const otherContact = buildContact({ name: 'Tom Becker', phone: '+19145550121' });
  server.conversations.push(buildConversation({ contacts: [contact, otherContact] }));
  await renderApp(server);
  await pressButton(/Tom Becker/);
  await pressButton('Contact details');
  await pressButton(/Margaret Okafor/);

  await pressButton('Text');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Consent' })).toBeVisible();
});

test.each([
  { path: '/contacts/1/edit', route: 'PUT /contacts/:id', button: 'Save' },
  { path: '/admin/exports/new', route: 'POST /admin/exports', button: 'Create export' },
])('a slow save on $path keeps a screen that opened later', async ({ path, route, button }) => {
  server.user.role = 'admin';
  server.on(route, () => new Promise((resolve) => setTimeout(resolve, SAVE_DURATION_MS, contact)));
  await renderApp(server, { path });
  await pressButton(button);

  act(() => router.push('/settings'));
  await advanceTime(SAVE_DURATION_MS);

  expect(server.listRequests(route)).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
