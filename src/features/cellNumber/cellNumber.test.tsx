import { screen } from '@testing-library/react-native';

import { buildUser } from '@/testing/factories';
import { FakeServer } from '@/testing/FakeServer';
import { pressButton, renderApp, typeText } from '@/testing/renderApp';

let server;

async function requestCode(number) {
  await pressButton('Change number');
  await typeText('Cell number', number);
  await pressButton('Send code');
}

beforeEach(async () => {
  server = new FakeServer();
  server.user = buildUser({ cellNumber: '+19175550199' });
  server.on('POST /me/cell-number/request-code', ({ body }) => body);
  server.on('DELETE /me/cell-number', () => ({ ...server.user, cellNumber: null }));
  await renderApp(server, { path: '/settings/cell-number' });
});

test('an incomplete number is explained', async () => {
  await requestCode('555 0142');

  expect(screen.getByText('Enter the full number, with its area code.')).toBeOnTheScreen();
});

test('a mistyped number can be corrected without typing it again', async () => {
  await requestCode('917 555 0142');

  await pressButton('Use a different number');

  expect(screen.getByLabelText('Cell number')).toHaveDisplayValue('(917) 555-0142');
});

test('removing the number offers to add one', async () => {
  await pressButton('Remove number');
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
