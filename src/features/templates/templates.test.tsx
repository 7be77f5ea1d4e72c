import { screen } from '@testing-library/react-native';

import { buildPage, FakeServer } from '@/testing/FakeServer';
import { pressButton, renderApp, typeText } from '@/testing/renderApp';

const REVIEW = { id: 'template-1', scope: 'team', name: 'Annual review', body: 'Hi {first_name}' };
const GREETING = { id: 'template-2', scope: 'personal', name: 'Greeting', body: 'Hello' };

let server;

beforeEach(() => {
  server = new FakeServer();
  server.on('GET /templates', () => buildPage([REVIEW, GREETING]));
});

test('a misspelled variable keeps a template from being saved', async () => {
  await renderApp(server, { path: '/templates/new' });
  await typeText('Name', 'Greeting');
  await typeText('Message', 'Hi {firstname}');

  await pressButton('Save');

  expect(screen.getByText('{firstname} isn’t a variable.')).toBeVisible();
});

test('a member cannot edit a team template', async () => {
  await renderApp(server, { path: `/templates/${REVIEW.id}` });

  expect(await screen.findByText('Only admins can edit team templates.')).toBeVisible();
});

test('a template with unsaved edits cannot be sent to contacts', async () => {
  await renderApp(server, { path: `/templates/${GREETING.id}` });
  await typeText('Message', 'The office is closed on Monday');

  await pressButton('Send to contacts');

  expect(screen.getByText('Save your changes before you send this template.')).toBeVisible();
  expect(screen.queryByText('Choose recipients')).toBeNull();
});

test('a bulk send does not offer a number that is not a contact', async () => {
  await renderApp(server, { path: `/templates/${GREETING.id}` });
  await pressButton('Send to contacts');

  await typeText('Name or number', '303 555 0177');

  expect(screen.getByText('No matching contacts')).toBeVisible();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
