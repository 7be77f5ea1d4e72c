import { mediaDevices, RTCPeerConnection } from '@livekit/react-native-webrtc';
import * as Telecom from 'expo-callkit-telecom';

import { createNativeCallAudio } from './callAudio';
import { NativeSystemCalls } from './systemCalls';

jest.mock('@livekit/react-native-webrtc', () => ({
  registerGlobals: jest.fn(),
  mediaDevices: { getUserMedia: jest.fn() },
  RTCPeerConnection: jest.fn(),
}));
// Every function of the library is a mock, created at its first use.
jest.mock(
  'expo-callkit-telecom',
  () =>
    new Proxy({ __esModule: true }, { get: (functions, name) => (functions[name] ??= jest.fn()) }),
);

const PARTY = { name: 'Margaret Okafor', phone: '+12125550134' };
const RINGING_SESSION = {
  id: 'session-1',
  origin: 'incoming',
  status: 'ringing',
  isMuted: false,
  incomingCallEvent: {
    serverCallId: 'call-1',
    caller: { id: 'caller-1', displayName: PARTY.name, phoneNumber: PARTY.phone },
  },
};

function createSystemCalls(session = null) {
  Telecom.getActiveCallSession.mockResolvedValue(session);
  const systemCalls = new NativeSystemCalls();
  const events = [];
  systemCalls.subscribe((event) => events.push(event));
  return { systemCalls, events };
}

function flushOperations() {
  return jest.advanceTimersByTimeAsync(0);
}

function emitNativeEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
  return flushOperations();
}

function answerOnLockScreen() {
  return emitNativeEvent(Telecom.addCallAnsweredListener, { id: 'session-1', requestId: 'r1' });
}

beforeEach(() => jest.resetAllMocks());

test('call audio uses the native peer connection, with the given ICE servers', async () => {
  const iceServers = [{ urls: ['stun:stun.example.com'] }];
  mediaDevices.getUserMedia.mockResolvedValue({ getAudioTracks: () => [] });
  RTCPeerConnection.mockReturnValue({
    iceGatheringState: 'complete',
    localDescription: { sdp: 'offer' },
    addEventListener() {},
    async setLocalDescription() {},
  });

  await createNativeCallAudio().openConnection(iceServers, () => {});

  expect(RTCPeerConnection).toHaveBeenCalledWith({ iceServers });
});

test('an answer on the lock screen arrives with the server’s call id', async () => {
  const { events } = createSystemCalls(RINGING_SESSION);

  await answerOnLockScreen();

  expect(events).toEqual([{ type: 'answered', callId: 'call-1', party: PARTY }]);
});

test('an answer is fulfilled only once the audio is connected', async () => {
  const { systemCalls } = createSystemCalls(RINGING_SESSION);
  await answerOnLockScreen();
  expect(Telecom.fulfillIncomingCallConnected).not.toHaveBeenCalled();

  systemCalls.reportConnected('call-1');
  await flushOperations();

  expect(Telecom.fulfillIncomingCallConnected).toHaveBeenCalledWith('r1');
});

test('an answer request that arrives after the audio is fulfilled at once', async () => {
  const { systemCalls } = createSystemCalls(RINGING_SESSION);
  systemCalls.reportConnected('call-1');

  await answerOnLockScreen();

  expect(Telecom.fulfillIncomingCallConnected).toHaveBeenCalledWith('r1');
});

test('a call that a push has reported is not reported again', async () => {
  const { systemCalls } = createSystemCalls(RINGING_SESSION);

  systemCalls.reportIncoming('call-1', PARTY);
  await flushOperations();

  expect(Telecom.reportIncomingCall).not.toHaveBeenCalled();
});

test('a second session for the same call is ended', async () => {
  createSystemCalls(RINGING_SESSION);

  await emitNativeEvent(Telecom.addIncomingCallReportedListener, { id: 'session-2' });

  expect(Telecom.reportCallEnded).toHaveBeenCalledWith('session-2', 'answeredElsewhere');
});

test('activating a ringing call answers it', async () => {
  await createSystemCalls(RINGING_SESSION).systemCalls.activateCall('call-1', PARTY);

  expect(Telecom.answerCall).toHaveBeenCalledWith('session-1');
});

test('a hang-up during the start of a call ends that call', async () => {
  const { systemCalls } = createSystemCalls();
  Telecom.startOutgoingCall.mockImplementation(async () => {
    Telecom.getActiveCallSession.mockResolvedValue({ id: 'session-2', origin: 'outgoingApp' });
    return 'session-2';
  });

  void systemCalls.activateCall('call-2', PARTY);
  systemCalls.reportEnded('call-2', 'remoteEnded');
  await flushOperations();

  expect(Telecom.reportCallEnded).toHaveBeenCalledWith('session-2', 'remoteEnded');
});

test('a headset’s end button arrives with the server’s call id', async () => {
  const { events } = createSystemCalls();

  await emitNativeEvent(Telecom.addCallEndedListener, { session: RINGING_SESSION });

  expect(events).toEqual([{ type: 'ended', callId: 'call-1' }]);
});

test('a route change to a headset turns the speaker off', async () => {
  const { events } = createSystemCalls();

  await emitNativeEvent(Telecom.addAudioRouteChangedListener, {
    currentRoute: { outputs: [{ portType: 'bluetoothHFP' }] },
  });

  expect(events).toEqual([{ type: 'speaker', isOn: false }]);
});

test.each([
  ['APNS_VOIP', 'ios'],
  ['FCM', 'android'],
])('a token of type %s is for %s', (type, platform) => {
  const listener = jest.fn();
  Telecom.getVoIPPushToken.mockReturnValue({ type, token: 'token' });

  new NativeSystemCalls().subscribeToVoipToken(listener);

  expect(listener).toHaveBeenCalledWith({ platform, token: 'token' });
});
