import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FakeServer } from '@/testing/FakeServer';
import { pressButton, renderApp } from '@/testing/renderApp';

test('an unknown link that launched the app leads to the Inbox', async () => {
  await renderApp(new FakeServer(), { path: '/unknown' });

  await pressButton('Go to Inbox');

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('leaving an unknown link in the running app opens no second socket', async () => {
  const server = new FakeServer();
  await renderApp(server);
  act(() => router.navigate('/unknown'));

  await pressButton('Go to Inbox');

  expect(server.sockets).toHaveLength(1);
});

test('an unknown link leads a signed-out user to Sign in', async () => {
  await renderApp(new FakeServer(), { path: '/unknown', isSignedIn: false });

  expect(await screen.findByLabelText('Work email')).toBeVisible();
});
