import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildContact } from '@/testing/factories';
import { FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp, typeText } from '@/testing/renderApp';
import { buildCallLeg, FakeCallRoutes } from '@/testing/testCalls';

let server, routes;

async function changeCall(changes) {
  act(() => void routes.changeCall(changes));
  await advanceTime(100);
}

async function dialNumber(number) {
  await typeText('Phone number', number);
  await pressButton('Call');
}

beforeEach(() => {
  server = new FakeServer();
  routes = new FakeCallRoutes(server);
});

test.each(['911', '988'])(
  'the dialer gives %s to the phone, offline and without a microphone',
  async (number) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const services = await renderApp(server, { path: '/dialer' });
    services.capturePermissions.request.mockResolvedValue(false);
    act(() => services.connectivity.setHasNetwork(false));

    await dialNumber(number);

    expect(openUrl).toHaveBeenLastCalledWith(`tel:${number}`);
  },
);

test('the dialer disables other calls offline', async () => {
  const services = await renderApp(server, { path: '/dialer' });
  act(() => services.connectivity.setHasNetwork(false));

  await typeText('Phone number', '2125550134');

  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
});

test('the dialer offers Settings instead of calling without a microphone', async () => {
  const services = await renderApp(server, { path: '/dialer' });
  services.capturePermissions.request.mockResolvedValue(false);

  await dialNumber('2125550134');
  await pressButton('Open settings');

  expect(services.capturePermissions.openSettings).toHaveBeenCalled();
  expect(server.listRequests('POST /calls')).toEqual([]);
});

test('the dialer explains an incomplete number', async () => {
  await renderApp(server, { path: '/dialer' });

  await dialNumber('5550134');

  expect(screen.getByText('Enter the full number, with its area code.')).toBeOnTheScreen();
});

test('the dialer calls a matching contact', async () => {
  server.contacts = [buildContact()];
  await renderApp(server, { path: '/dialer' });
  await typeText('Phone number', '0134');

  await pressButton(/Margaret Okafor/);

  expect(server.listRequests('POST /calls')[0].body.phone).toBe('+12125550134');
});

test('the dialer calls a contact that is found by name', async () => {
  server.contacts = [buildContact()];
  await renderApp(server, { path: '/dialer' });
  await pressButton('Search by name');
  await typeText('Search contacts', 'okafor');

  await pressButton(/Margaret Okafor/);

  expect(server.listRequests('POST /calls')[0].body.phone).toBe('+12125550134');
});

test('the dialer is empty after a call', async () => {
  await renderApp(server, { path: '/dialer' });
  await dialNumber('2125550134');

  await pressButton('End call');
  await advanceTime(2000);

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('');
});

test('the dialer says why it places no second call', async () => {
  await renderApp(server, { path: '/dialer' });
  await dialNumber('2125550134');
  await pressButton('Minimize call');

  await dialNumber('2125550174');

  expect(screen.getByText('End your current call first.')).toBeOnTheScreen();
});

test('the dialer offers to call a busy line again', async () => {
  await renderApp(server, { path: '/dialer' });
  await dialNumber('2125550134');
  await changeCall({ ownLeg: buildCallLeg({ status: 'ended', endReason: 'busy' }) });

  await pressButton('Call again');

  expect(server.listRequests('POST /calls')).toHaveLength(2);
});
