import { screen } from '@testing-library/react-native';

import { buildErrorResponse, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp, typeText } from '@/testing/renderApp';

let server;

beforeEach(() => {
  server = new FakeServer();
  server.on('POST /auth/request-code', () => undefined);
  server.on('POST /auth/verify', () => ({ token: 'token', user: server.user }));
});

async function requestCode() {
  await renderApp(server, { isSignedIn: false });
  await typeText('Work email', 'alex@example.com');
  await pressButton('Email me a code');
}

test('the right code opens the Inbox', async () => {
  await requestCode();

  await typeText('Six-digit code', '123456');

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('an unknown email shows the server’s sentence', async () => {
  server.on('POST /auth/request-code', () =>
    buildErrorResponse(404, 'No account found; ask your administrator.'),
  );

  await requestCode();

  expect(screen.getByText('No account found; ask your administrator.')).toBeVisible();
});

test('a refused code is explained and cleared', async () => {
  server.on('POST /auth/verify', () => buildErrorResponse(422, 'That code has expired.'));
  await requestCode();

  await typeText('Six-digit code', '123456');

  expect(await screen.findByText('That code has expired.')).toBeVisible();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a new code can be requested', async () => {
  await requestCode();

  await pressButton('Send a new code');

  expect(server.listRequests('POST /auth/request-code')).toHaveLength(2);
});

test('a request without a response offers Retry after 15 seconds', async () => {
  server.on('POST /auth/request-code', () => new Promise(() => {}));
  await requestCode();

  await advanceTime(15_000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('a 401 is explained on the sign-in screen', async () => {
  server.on('GET /conversations', () => buildErrorResponse(401, 'Sign in again to continue.'));

  await renderApp(server);

  expect(await screen.findByText('You were signed out')).toBeVisible();
});

test('a 401 returns to Sign in', async () => {
  server.on('GET /conversations', () => buildErrorResponse(401, 'Sign in again to continue.'));

  await renderApp(server);

  expect(await screen.findByLabelText('Work email')).toBeVisible();
});
