import { screen } from '@testing-library/react-native';

import { buildPage, FakeServer } from '@/testing/FakeServer';
import { pressButton, renderApp, typeText } from '@/testing/renderApp';

const FLAGGED_MESSAGE = {
  id: 'flagged-1',
  advisorId: 'user-2',
  isInbound: true,
  clientLabels: ['Margaret Okafor'],
  body: 'My complaint is attached',
  terms: ['complaint'],
  status: 'open',
  createdAt: '2027-01-13T14:00:00Z',
};
const ATTACHMENT = { id: 'media-1', kind: 'file', fileName: 'Letter.pdf', sizeBytes: 2000 };
const EXPORT_SCOPE = {
  clientPhone: '+12125550134',
  advisorId: 'user-2',
  startDate: '2026-01-01',
  endDate: '2026-12-31',
  includesTeamChats: false,
};

let server;

beforeEach(() => {
  server = new FakeServer();
  server.user.role = 'admin';
});

async function openFlaggedMessage(permission = 'allowed') {
  server.on('GET /admin/flagged-messages', () => buildPage([FLAGGED_MESSAGE]));
  server.on('GET /admin/flagged-messages/:id', () => ({
    flaggedMessage: FLAGGED_MESSAGE,
    context: [{ id: 'message-1', isFlagged: true, attachments: [ATTACHMENT] }],
    decisions: [],
    permission,
  }));
  const services = await renderApp(server, { path: '/admin/review' });
  await pressButton(/My complaint is attached/);
  return services;
}

test('an attachment opens through the review’s own link', async () => {
  const url = 'https://files.example.com/letter';
  server.on('POST /admin/flagged-messages/:id/attachment-links', () => ({ url }));
  const services = await openFlaggedMessage();
  const share = jest.spyOn(services.fileStorage, 'share');

  await pressButton(/^Open Letter.pdf/);

  expect(share).toHaveBeenCalledWith(url, 'Letter.pdf');
});

test('an escalation is sent with its note', async () => {
  const route = 'POST /admin/flagged-messages/:id/decisions';
  server.on(route, ({ body }) => body);
  await openFlaggedMessage();
  await typeText('Note', 'Written complaint');

  await pressButton('Escalate');

  const [request] = server.listRequests(route);
  expect(request.body).toMatchObject({ action: 'escalated', note: 'Written complaint' });
});

test('an admin is offered no decision on their own message', async () => {
  await openFlaggedMessage('own_message');

  await screen.findByText('Another admin reviews this one');

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('the queue opens on Escalated when nothing else is waiting', async () => {
  server.on('GET /admin/flagged-messages/counts', () => ({ openCount: 0, escalatedCount: 1 }));
  await renderApp(server, { path: '/admin' });

  await pressButton(/1 escalated/);

  expect(screen.getByRole('radio', { name: 'Escalated' })).toBeChecked();
});

test('an expired export is built again with the same scope', async () => {
  const expired = { ...EXPORT_SCOPE, id: 'export-1', status: 'expired', createdAt: '2027-01-01' };
  server.on('GET /admin/exports/:id', () => expired);
  server.on('POST /admin/exports', ({ body }) => body);
  await renderApp(server, { path: '/admin/exports/export-1' });

  await pressButton('Build it again');

  expect(server.listRequests('POST /admin/exports')[0].body).toMatchObject(EXPORT_SCOPE);
});

test('the audit log formats phone numbers', async () => {
  const entry = { id: 'entry-1', category: 'read', createdAt: '2027-01-13T14:00:00Z' };
  server.on('GET /admin/audit-entries', () =>
    buildPage([{ ...entry, description: 'Read a message from +12125550134' }]),
  );

  await renderApp(server, { path: '/admin/audit-log' });

  expect(await screen.findByText('Read a message from (212) 555-0134')).toBeVisible();
});
