import { screen } from '@testing-library/react-native';

import { FakeServer } from '@/testing/FakeServer';
import { pressButton, renderApp } from '@/testing/renderApp';

let server;
let services;

beforeEach(async () => {
  server = new FakeServer();
  services = await renderApp(server, { path: '/more' });
  await pressButton('Sign out');
});

test('a canceled sign-out keeps the session', async () => {
  await pressButton('Cancel');

  expect(server.listRequests('POST /auth/sign-out')).toEqual([]);
});

test('a confirmed sign-out returns to Sign in', async () => {
  await pressButton('Sign out of this phone');

  expect(await screen.findByLabelText('Work email')).toBeVisible();
});

test('a sign-out that cannot reach the server stops notifications on the phone', async () => {
  server.isReachable = false;

  await pressButton('Sign out of this phone');

  expect(services.push.unregister).toHaveBeenCalled();
});
