import { screen } from '@testing-library/react-native';

import { buildContact } from '@/testing/factories';
import { buildErrorResponse, buildPage, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp, typeText } from '@/testing/renderApp';

let server;

beforeEach(() => {
  server = new FakeServer();
  server.on('GET /contacts/:id/consent-changes', () => buildPage([]));
});

function openContact(overrides, subpath = '') {
  const contact = buildContact(overrides);
  server.on(`GET /contacts/${contact.id}`, () => contact);
  return renderApp(server, { path: `/contacts/${contact.id}${subpath}` }).then(() => contact);
}

test('a client’s STOP offers no way to opt back in', async () => {
  await openContact({ optedOut: true, optedOutByClient: true });

  expect(await screen.findByText('They asked not to be texted')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Opt back in' })).toBeNull();
});

test('opting back in asks for a reason', async () => {
  await openContact({ optedOut: true });

  await pressButton('Opt back in');
  await pressButton('Save and opt in');

  expect(screen.getByText('Say how they agreed.')).toBeVisible();
});

test('a failed opt-in keeps the typed reason', async () => {
  server.on('POST /contacts/:id/opt-in', () => buildErrorResponse(503, 'Try again.'));
  await openContact({ optedOut: true });
  await pressButton('Opt back in');
  await typeText('Reason', 'Asked today');

  await pressButton('Save and opt in');

  expect(screen.getByText('Try again.')).toBeVisible();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Asked today');
});

test('an opted-out contact’s number cannot be edited', async () => {
  await openContact({ optedOut: true }, '/edit');

  expect(await screen.findByLabelText('Mobile number')).toHaveProp('readOnly', true);
});

test('a taken number is explained at its field', async () => {
  const message = 'Tom Becker already has this number.';
  server.on('POST /contacts', () => buildErrorResponse(409, message, 'phone_taken', 'phone'));
  await renderApp(server, { path: '/contacts/new' });
  await typeText('Mobile number', '914-555-0121');

  await pressButton('Save');

  expect(screen.getByText(message)).toBeVisible();
});

describe('a change of the full name', () => {
  test('clears the first name that was part of it', async () => {
    await openContact({ name: 'Margret Okafor', firstName: 'Margret' }, '/edit');

    await typeText('Full name', 'Margaret Okafor');

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
  });

  test.each(['Margaret', 'Peggy'])('to another last name keeps %s', async (firstName) => {
    await openContact({ name: 'Margaret Okafor', firstName }, '/edit');

    await typeText('Full name', 'Margaret Reyes');

    expect(screen.getByLabelText('First name')).toHaveDisplayValue(firstName);
  });
});

test.each([
  ['Nora Quinn', 'Full name'],
  ['303 555 0177', 'Mobile number'],
])('a contact added after a search for %s starts with it as the %s', async (search, label) => {
  await renderApp(server, { path: '/contacts' });
  await typeText('Name or number', search);
  await advanceTime(500);

  await pressButton('Add a contact');

  expect(screen.getByLabelText(label)).toHaveDisplayValue(search);
});
