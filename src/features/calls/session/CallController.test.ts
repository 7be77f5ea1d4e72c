import { QueryClient } from '@tanstack/react-query';

import { configureApi } from '@/api/client';
import { refetchCachedQueries } from '@/sync/cacheUpdates';
import { API_URL, buildErrorResponse, FakeServer } from '@/testing/FakeServer';
import {
  buildCallLeg,
  buildIncomingCall,
  createTestCallAudio,
  createTestSystemCalls,
  FakeCallRoutes,
} from '@/testing/testCalls';

import { cacheCall } from '../cache';
import { CallController } from './CallController';
import { useCurrentCallStore } from './currentCall';

const PARTY = { name: 'Margaret Okafor', phone: '+12125550134' };

let server, queryClient, routes, controller, callAudio, systemCalls, stopController;

const getCurrent = () => useCurrentCallStore.getState().current;
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const countRequests = (route) => server.listRequests(route).length;

async function changeCall(changes) {
  routes.changeCall(changes);
  await advanceTime();
}

async function placeCall() {
  controller.placeCall(PARTY);
  await advanceTime();
}

async function startActiveCall() {
  await placeCall();
  await changeCall({ state: 'active' });
}

beforeEach(() => {
  server = new FakeServer();
  routes = new FakeCallRoutes(server);
  globalThis.fetch = server.fetch;
  configureApi({ apiUrl: API_URL, getToken: () => 'token', onUnauthorized() {} });
  queryClient = new QueryClient();
  server.publish = ({ call }) => cacheCall(queryClient, call);
  callAudio = createTestCallAudio();
  systemCalls = createTestSystemCalls();
  const services = { callAudio, systemCalls };
  controller = new CallController({ services, queryClient, showCallScreen() {}, showError() {} });
  stopController = controller.start();
});

afterEach(() => stopController());

describe('an outgoing call', () => {
  test('sends the latency of each region that responds', async () => {
    server.on('GET /probes/us-east', () => buildErrorResponse(502, 'Bad gateway'));

    await placeCall();

    expect(server.listRequests('POST /calls')[0].body.latenciesMs).toEqual({ 'us-west': 0 });
  });

  test('uses the ICE servers of the nearest region', async () => {
    server.on('GET /probes/us-east', () => new Promise((resolve) => setTimeout(resolve, 80)));

    await placeCall();
    await advanceTime(200);

    expect(callAudio.connections[0].iceServers).toEqual([{ urls: ['stun:us-west.example.com'] }]);
  });

  test('survives a cache reset while the regions are measured', async () => {
    server.on('GET /probes/us-east', () => new Promise((resolve) => setTimeout(resolve, 80)));
    await placeCall();

    refetchCachedQueries(queryClient);
    await advanceTime(200);

    expect(getCurrent().phase).toBe('connected');
  });

  test('uses the default region when no probe responds', async () => {
    server.on('GET /probes/us-east', () => buildErrorResponse(502, 'Bad gateway'));
    server.on('GET /probes/us-west', () => buildErrorResponse(502, 'Bad gateway'));

    await placeCall();

    expect(callAudio.connections[0].iceServers).toEqual([{ urls: ['stun:us-east.example.com'] }]);
  });

  test('is reported to the system as connected only once it is answered', async () => {
    await placeCall();
    expect(systemCalls.reportConnected).not.toHaveBeenCalled();

    await changeCall({ state: 'active' });

    expect(systemCalls.reportConnected).toHaveBeenCalled();
  });

  test('that the server refuses shows its reason', async () => {
    server.on('POST /calls', () => buildErrorResponse(409, 'Finish your current call first.'));

    await placeCall();

    expect(getCurrent().outcome.description).toBe('Finish your current call first.');
  });

  test('that the server refuses releases the microphone', async () => {
    server.on('POST /calls', () => buildErrorResponse(409, 'Finish your current call first.'));

    await placeCall();

    expect(callAudio.connections[0].isClosed).toBe(true);
  });

  test('that is ended before it reaches the server is never placed', async () => {
    controller.placeCall(PARTY);

    controller.hangUp();
    await advanceTime();

    expect(countRequests('POST /calls')).toBe(0);
  });

  test('that is ended while the server places it is hung up afterwards', async () => {
    let respond;
    server.on('POST /calls', (request) =>
      new Promise((resolve) => (respond = resolve)).then(() => routes.placeCall(request)),
    );
    await placeCall();
    controller.hangUp();
    await advanceTime();

    respond();
    await advanceTime();

    expect(routes.call.state).toBe('ended');
  });
});

describe('an incoming call', () => {
  test('rings through the system', async () => {
    await changeCall(buildIncomingCall());

    expect(systemCalls.reportIncoming).toHaveBeenCalledWith(routes.call.id, expect.anything());
  });

  test('does not ring for a replayed event of a call that has ended', async () => {
    server.publish({ call: buildIncomingCall() });
    await advanceTime();

    expect(getCurrent()).toBeNull();
  });

  test('connects after an answer on the lock screen that started the app', async () => {
    routes.call = buildIncomingCall();

    systemCalls.emit({ type: 'answered', callId: routes.call.id, party: PARTY });
    await advanceTime();

    expect(getCurrent().phase).toBe('connected');
    expect(systemCalls.reportConnected).toHaveBeenCalledWith(routes.call.id);
  });

  test('stops ringing if its push arrives after the caller has hung up', async () => {
    routes.call = buildIncomingCall({ ownLeg: buildCallLeg({ status: 'ended' }) });

    systemCalls.emit({ type: 'ringing', callId: routes.call.id, party: PARTY });
    await advanceTime();

    expect(systemCalls.reportEnded).toHaveBeenCalledWith(routes.call.id, 'unanswered');
  });

  test('stops ringing when another device answers', async () => {
    await changeCall(buildIncomingCall());

    await changeCall({ state: 'active', ownLeg: buildCallLeg() });

    expect(systemCalls.reportEnded).toHaveBeenCalledWith(routes.call.id, 'answeredElsewhere');
  });

  test('stays with the device that answered first', async () => {
    server.on('POST /calls/:id/answer', () => buildErrorResponse(409, 'On another device.'));
    await changeCall(buildIncomingCall());

    controller.joinCall();
    await advanceTime();

    expect(countRequests('POST /calls/:id/hang-up')).toBe(0);
  });
});

describe('a connected call', () => {
  beforeEach(startActiveCall);

  test('replaces failed audio with a new connection that is still muted', async () => {
    controller.setMuted(true);

    callAudio.connections[0].reportState('failed');
    await advanceTime();

    expect(getCurrent().phase).toBe('connected');
    expect(callAudio.connections[1].isMuted).toBe(true);
  });

  test('reconnects when the server reports that the audio is gone', async () => {
    await changeCall({ ownLeg: buildCallLeg({ status: 'reconnecting' }) });

    expect(countRequests('POST /calls/:id/reconnect')).toBe(1);
  });

  test('survives 20 seconds without a network', async () => {
    server.isReachable = false;
    callAudio.connections[0].reportState('failed');
    await advanceTime(20_000);

    server.isReachable = true;
    await advanceTime(20_000);

    expect(getCurrent().phase).toBe('connected');
  });

  test('drops after 30 seconds without a network', async () => {
    server.isReachable = false;

    callAudio.connections[0].reportState('failed');
    await advanceTime(30_000);

    expect(getCurrent().outcome.title).toBe('Call dropped');
  });

  test('that is ended offline is hung up once the network returns', async () => {
    server.isReachable = false;
    controller.hangUp();
    await advanceTime(1000);

    server.isReachable = true;
    await advanceTime(5000);

    expect(routes.call.state).toBe('ended');
  });

  test('shows as muted again if the server could not unmute it', async () => {
    controller.setMuted(true);
    await advanceTime();
    server.isReachable = false;

    controller.setMuted(false);
    await advanceTime();

    expect(getCurrent().isMuted).toBe(true);
  });

  test('releases the microphone when it has moved to the cell', async () => {
    await changeCall({ movedToCell: true, ownLeg: buildCallLeg({ kind: 'phone' }) });

    expect(callAudio.connections[0].isClosed).toBe(true);
  });

  test('is not hung up when it has moved to the cell', async () => {
    await changeCall({ movedToCell: true, ownLeg: buildCallLeg({ kind: 'phone' }) });

    expect(countRequests('POST /calls/:id/hang-up')).toBe(0);
  });

  test('rings again when a transfer comes back after the user has hung up', async () => {
    controller.hangUp();
    await advanceTime();

    await changeCall({ state: 'transferring', ownLeg: buildCallLeg({ status: 'ringing' }) });

    expect(getCurrent().phase).toBe('incoming');
  });

  test('ends from the system’s call screen', async () => {
    systemCalls.emit({ type: 'ended', callId: routes.call.id });
    await advanceTime();

    expect(routes.call.state).toBe('ended');
  });
});

test('a call that outlived the app can be rejoined', async () => {
  routes.call = buildIncomingCall({ ownLeg: buildCallLeg({ status: 'reconnecting' }) });
  await controller.refreshCalls();

  controller.joinCall();
  await advanceTime();

  expect(routes.call.ownLeg.status).toBe('connected');
});
