import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '@/testing/factories';
import { FakeServer } from '@/testing/FakeServer';
import { pressButton, renderApp, typeText } from '@/testing/renderApp';

import { WEEKDAYS } from './hours';

const CLOSED_WEEK = Object.fromEntries(WEEKDAYS.map((day) => [day, []]));
const TEAM = { id: 'team-1', timezone: 'America/New_York', businessHours: CLOSED_WEEK };

let server;

beforeEach(() => {
  server = new FakeServer();
  server.on('GET /team', () => TEAM);
});

test('an admin saves overnight team hours', async () => {
  server.user = buildUser({ role: 'admin' });
  server.on('PUT /admin/hours', ({ body }) => ({ ...TEAM, ...body }));
  await renderApp(server, { path: '/admin/hours' });
  await pressButton(/Monday/);
  fireEvent(screen.getByLabelText('Open'), 'valueChange', true);
  await pressButton(/^Closes/);
  await typeText('Closes, time', '2027-01-13T02:00');

  await pressButton('Done');
  await pressButton('Save');

  const [request] = server.listRequests('PUT /admin/hours');
  expect(request.body.businessHours.monday).toEqual([{ start: '09:00', end: '02:00' }]);
});

test('following the team clears the user’s own hours', async () => {
  server.user = buildUser({ businessHours: CLOSED_WEEK });
  server.on('PATCH /me', () => buildUser());
  await renderApp(server, { path: '/settings/hours' });

  fireEvent(await screen.findByLabelText('Use the team’s hours'), 'valueChange', true);
  await pressButton('Save');

  expect(server.listRequests('PATCH /me')[0].body.businessHours).toBeNull();
});
