import { screen } from '@testing-library/react-native';

import { buildContact } from '@/testing/factories';
import { buildPage, FakeServer } from '@/testing/FakeServer';
import { pressButton, renderApp, typeText } from '@/testing/renderApp';

const CHECK_IN = {
  id: 'automation-1',
  type: 'check_in',
  templateId: 'template-1',
  sendTime: '09:00',
  intervalDays: 30,
  enabled: true,
  skippedCount: 0,
  version: 1,
};

let server;

beforeEach(() => {
  server = new FakeServer();
  server.on('GET /automations', () => buildPage([CHECK_IN]));
  server.on('GET /templates', () =>
    buildPage([{ id: 'template-1', scope: 'personal', name: 'Hello', body: 'Hi {first_name}' }]),
  );
  server.on('POST /automations/preview', () => ({
    recipientCount: 400,
    firstDateCount: 400,
    nextRecipients: [{ contact: buildContact(), sendOn: '2027-02-12', missingVariables: [] }],
    incompleteCount: 0,
    nextIncomplete: [],
  }));
});

test('an empty list says so', async () => {
  server.on('GET /automations', () => buildPage([]));

  await renderApp(server, { path: '/automations' });

  expect(await screen.findByText('No automations')).toBeVisible();
});

test('a new automation needs a template', async () => {
  await renderApp(server, { path: '/automations/birthday' });

  await pressButton('Save');

  expect(screen.getByText('Choose a template.')).toBeVisible();
});

test('an interval below 7 days is explained', async () => {
  await renderApp(server, { path: '/automations/check_in' });
  await typeText('Days without contact', '6');

  await pressButton('Save');

  expect(screen.getByText('Enter a number from 7 to 365.')).toBeVisible();
});

test('the preview warns of many texts on one day', async () => {
  await renderApp(server, { path: '/automations/check_in' });

  expect(await screen.findByText('400 clients get this on the same day')).toBeVisible();
});

test('a skipped contact is shown with the missing field', async () => {
  const contact = buildContact({ name: null });
  const skip = { contact, skippedAt: '2027-01-13T14:00:00Z', missingVariables: ['first_name'] };
  server.on('GET /automations', () => buildPage([{ ...CHECK_IN, skippedCount: 1 }]));
  server.on('GET /automations/:id/skipped-contacts', () => buildPage([{ id: '1', ...skip }]));

  await renderApp(server, { path: '/automations/check_in' });

  expect(await screen.findByRole('button', { name: /555-0134/ })).toHaveTextContent(
    /No first name/,
  );
});

test('a skipped contact whose text was too long is shown with the limit', async () => {
  const skip = { contact: buildContact(), skippedAt: '2027-01-13T14:00:00Z', isTooLong: true };
  server.on('GET /automations', () => buildPage([{ ...CHECK_IN, skippedCount: 1 }]));
  server.on('GET /automations/:id/skipped-contacts', () => buildPage([{ id: '1', ...skip }]));

  await renderApp(server, { path: '/automations/check_in' });

  expect(await screen.findByText('Over 1,600 characters once filled in')).toBeVisible();
});
