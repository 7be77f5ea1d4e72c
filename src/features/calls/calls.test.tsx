import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildConversation, buildUser } from '@/testing/factories';
import { buildPage, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { buildCall, buildCallLeg, buildIncomingCall, FakeCallRoutes } from '@/testing/testCalls';

const DECLINED_TRANSFER = { toName: 'Jordan Park', status: 'ended', endReason: 'declined' };

let server, routes;

async function changeCall(changes) {
  act(() => void routes.changeCall(changes));
  await advanceTime(100);
}

async function startActiveCall() {
  await renderApp(server);
  await changeCall(buildIncomingCall());
  await pressButton('Answer');
}

beforeEach(() => {
  server = new FakeServer();
  routes = new FakeCallRoutes(server);
});

describe('an active call', () => {
  test('is not recorded before the user has seen the disclosure', async () => {
    await startActiveCall();

    await pressButton('Record');

    expect(screen.getByText(/hears an announcement/)).toBeOnTheScreen();
    expect(routes.call.isRecording).toBe(false);
  });

  test('follows a teammate’s presence in the transfer list', async () => {
    const teammate = buildUser({ id: 'user-2', name: 'Jordan Park' });
    server.on('GET /teammates', () => buildPage([server.user, teammate]));
    await startActiveCall();
    await pressButton('Transfer');

    const event = { type: 'presence.changed', teammate: { ...teammate, presence: 'away' } };
    act(() => server.publish(event));
    await advanceTime(100);

    expect(screen.getByRole('button', { name: /Jordan Park/ })).toBeDisabled();
  });

  test('ends once a teammate answers a cold transfer', async () => {
    const teammate = buildUser({ id: 'user-2', name: 'Jordan Park' });
    server.on('GET /teammates', () => buildPage([server.user, teammate]));
    server.on('POST /calls/:id/transfer', () => routes.changeCall({ state: 'transferring' }));
    await startActiveCall();
    await pressButton('Transfer');
    await pressButton(/Jordan Park/);
    await pressButton(/Cold transfer/);

    await changeCall({
      state: 'active',
      ownLeg: buildCallLeg({ status: 'ended', endReason: 'transferred' }),
      transferredToName: teammate.name,
    });

    const [request] = server.listRequests('POST /calls/:id/transfer');
    expect(request.body).toEqual({ teammateId: teammate.id, kind: 'cold' });
    expect(screen.getByText('Transferred to Jordan Park')).toBeOnTheScreen();
  });

  test('sends keypad digits in order', async () => {
    server.on('POST /calls/:id/digits', () => undefined);
    await startActiveCall();
    await pressButton('Keypad');

    await pressButton('4');
    await pressButton('Pound');

    const requests = server.listRequests('POST /calls/:id/digits');
    expect(requests.map(({ body }) => body.digits)).toEqual(['4', '#']);
  });

  test('asks for a verified number before it moves to the cell', async () => {
    await startActiveCall();

    await pressButton('Move to cell');

    expect(screen.getByRole('button', { name: 'Add cell number' })).toBeOnTheScreen();
  });

  test('continues when the cell does not answer', async () => {
    await startActiveCall();

    await changeCall({
      cellLeg: buildCallLeg({ kind: 'phone', status: 'ended', endReason: 'no_answer' }),
    });

    expect(screen.getByText('Your cell didn’t answer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End call' })).toBeOnTheScreen();
  });

  test('reports a failed transfer while it is minimized', async () => {
    await startActiveCall();
    await pressButton('Minimize call');

    await changeCall({ transfer: DECLINED_TRANSFER });

    expect(screen.getByText('Jordan Park didn’t take the call')).toBeOnTheScreen();
  });

  test('does not report a failed transfer again when the user returns to it', async () => {
    await startActiveCall();
    await changeCall({ transfer: DECLINED_TRANSFER });
    await advanceTime(10_000);
    await pressButton('Minimize call');

    await pressButton(/^Return to call/);
    await pressButton('Mute');

    expect(screen.queryByText('Jordan Park didn’t take the call')).toBeNull();
  });

  test('does not report a transfer that the user canceled', async () => {
    await startActiveCall();

    await changeCall({ transfer: { ...DECLINED_TRANSFER, endReason: 'hung_up' } });

    expect(screen.queryByText('Jordan Park didn’t take the call')).toBeNull();
  });

  test('can be muted while the cell rings', async () => {
    await startActiveCall();
    await changeCall({ cellLeg: buildCallLeg({ kind: 'phone', status: 'ringing' }) });

    await pressButton('Mute');

    expect(routes.call.ownLeg.isMuted).toBe(true);
  });

  test('stays in the app when the move to the cell is canceled', async () => {
    const cellLeg = buildCallLeg({ kind: 'phone', status: 'ringing' });
    server.on('POST /calls/:id/move-to-cell/cancel', () =>
      routes.changeCall({ cellLeg: { ...cellLeg, status: 'ended', endReason: 'hung_up' } }),
    );
    await startActiveCall();
    await changeCall({ cellLeg });

    await pressButton('Cancel move');

    expect(screen.getByRole('button', { name: 'Move to cell' })).toBeEnabled();
  });

  test('returns to the client when the transfer is canceled', async () => {
    const transfer = { fromUserId: server.user.id, toName: 'Jordan Park', status: 'ringing' };
    server.on('POST /calls/:id/transfer/cancel', () =>
      routes.changeCall({
        state: 'active',
        transfer: { ...transfer, status: 'ended', endReason: 'hung_up' },
      }),
    );
    await startActiveCall();
    await changeCall({ state: 'transferring', transfer });

    await pressButton('Cancel transfer');

    expect(screen.getByRole('button', { name: 'Hold' })).toBeEnabled();
  });

  test('closes its keypad on Android’s back', async () => {
    await startActiveCall();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Keypad');

    act(() => void addListener.mock.lastCall[1]());

    expect(screen.getByRole('button', { name: 'Mute' })).toBeOnTheScreen();
  });
});

test('the missed badge counts a missed call until the Calls tab is opened', async () => {
  await renderApp(server);
  await changeCall(buildCall({ isIncoming: true, isMissed: true, isUnseen: true }));

  await pressButton('Calls, 1 new', 'tab');

  expect(await screen.findByRole('tab', { name: 'Calls' })).toBeOnTheScreen();
});

test('the row of the current call returns to it', async () => {
  await startActiveCall();
  await pressButton('Minimize call');
  await pressButton('Calls', 'tab');

  await pressButton(/In progress/);

  expect(screen.getByRole('button', { name: 'End call' })).toBeOnTheScreen();
});

test('a declined call is not called missed in its detail', async () => {
  const ownLeg = buildCallLeg({ status: 'ended', endReason: 'declined' });
  routes.call = buildCall({ isIncoming: true, isMissed: true, answeredAt: null, ownLeg });

  await renderApp(server, { path: `/calls/${routes.call.id}` });

  expect(await screen.findByText(/^Declined · /)).toBeOnTheScreen();
});

test('a call appears in its client’s conversation', async () => {
  const conversation = buildConversation();
  server.conversations = [conversation];
  routes.call = buildCall({ contactId: conversation.contacts[0].id });

  await renderApp(server, { path: `/conversations/${conversation.id}` });

  expect(await screen.findByText('Outgoing, 12 min')).toBeOnTheScreen();
});

test('the phone’s VoIP token is registered with the server', async () => {
  server.on('PUT /me/push-token', () => undefined);
  const services = await renderApp(server);

  services.systemCalls.subscribeToVoipToken.mock.lastCall[0]({ platform: 'ios', token: 'abc' });
  await advanceTime(0);

  expect(server.listRequests('PUT /me/push-token').map(({ body }) => body)).toContainEqual({
    type: 'voip',
    platform: 'ios',
    token: 'abc',
  });
});
