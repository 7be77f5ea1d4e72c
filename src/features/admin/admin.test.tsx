import { act, screen } from '@testing-library/react-native';

import { buildUser } from '@/testing/factories';
import { buildPage, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp, typeText } from '@/testing/renderApp';

const MEMBER = buildUser({
  id: 'user-2',
  name: 'Omar Haddad',
  email: 'omar@example.com',
  businessNumber: '+12125550101',
  contactCount: 0,
  forwardedNumbers: [],
});

let server;

beforeEach(() => {
  server = new FakeServer();
  server.user.role = 'admin';
  server.on('GET /teammates', () => buildPage([server.user, MEMBER]));
});

test('an open admin screen closes when the user is demoted', async () => {
  await renderApp(server, { path: '/admin/members' });
  await screen.findByRole('heading', { name: 'Members' });

  act(() => server.publish({ type: 'user.updated', user: { ...server.user, role: 'member' } }));

  expect(await screen.findByText('For admins only')).toBeVisible();
});

test('a member’s app never asks for the archive’s health', async () => {
  server.user.role = 'member';
  server.on('GET /admin/archive/health', () => ({ overdueCount: 3 }));

  await renderApp(server);

  expect(server.listRequests('GET /admin/archive/health')).toEqual([]);
});

test('a member who was just added opens with the server’s current details', async () => {
  server.on('POST /admin/members', () => MEMBER);
  server.on('GET /admin/members/:id', () => ({ ...MEMBER, email: 'changed@example.com' }));
  await renderApp(server, { path: '/admin/members' });
  await pressButton('Add member');
  await typeText('Name', MEMBER.name);
  await typeText('Work email', MEMBER.email);
  await typeText('Business number', MEMBER.businessNumber);
  await pressButton('Add to team');

  await pressButton(/Omar Haddad/);

  expect(await screen.findByLabelText('Work email')).toHaveDisplayValue('changed@example.com');
});

test('an admin is told that changing their own email signs them out', async () => {
  server.on('GET /admin/members/:id', () => ({ ...MEMBER, ...server.user }));

  await renderApp(server, { path: `/admin/members/${server.user.id}` });

  expect(await screen.findByText('Changing it signs you out.')).toBeVisible();
});

test('the review count follows a message that is flagged while Admin Settings is open', async () => {
  const route = 'GET /admin/flagged-messages/counts';
  server.on(route, () => ({ openCount: 0, escalatedCount: 0 }));
  await renderApp(server, { path: '/admin' });
  await screen.findByText('All reviewed');

  server.on(route, () => ({ openCount: 1, escalatedCount: 0 }));
  await advanceTime(15_000);

  expect(screen.getByText('1 to review')).toBeVisible();
});

test('a template written under Team templates is shared with the team', async () => {
  server.on('GET /templates', () => buildPage([]));
  server.on('POST /templates', ({ body }) => body);
  await renderApp(server, { path: '/admin' });
  await pressButton(/^Team templates/);
  await pressButton('New template');
  await typeText('Name', 'Welcome');
  await typeText('Message', 'Welcome aboard!');

  await pressButton(/^Save/);

  expect(server.listRequests('POST /templates')[0].body.scope).toBe('team');
});
