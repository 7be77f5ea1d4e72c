import { createWebRtcCallAudio } from './webRtcCallAudio';

function createPlatform({ iceGatheringState = 'complete' } = {}) {
  const listeners = {};
  const track = { enabled: true, stop: jest.fn() };
  const peer = {
    iceGatheringState,
    localDescription: { sdp: 'offer' },
    addEventListener: (type, listener) => (listeners[type] = listener),
    addTrack: jest.fn(),
    setLocalDescription: async () => {},
    setRemoteDescription: jest.fn(),
    close: jest.fn(),
    finishGathering(sdp) {
      Object.assign(peer, { iceGatheringState: 'complete', localDescription: { sdp } });
      listeners.icegatheringstatechange();
    },
    setConnectionState(connectionState) {
      peer.connectionState = connectionState;
      listeners.connectionstatechange();
    },
  };
  const getUserMedia = jest.fn(async () => ({ getAudioTracks: () => [track] }));
  const callAudio = createWebRtcCallAudio({
    createPeerConnection: () => peer,
    mediaDevices: { getUserMedia },
  });
  const states = [];
  const openConnection = () => callAudio.openConnection([], (state) => states.push(state));
  return { peer, track, getUserMedia, states, openConnection };
}

test('the offer waits for the ICE candidates', async () => {
  const { peer, openConnection } = createPlatform({ iceGatheringState: 'gathering' });
  const opening = openConnection();
  await jest.advanceTimersByTimeAsync(100);

  peer.finishGathering('offer with candidates');

  expect((await opening).offerSdp).toBe('offer with candidates');
});

test('slow gathering ends with the candidates found so far', async () => {
  const opening = createPlatform({ iceGatheringState: 'gathering' }).openConnection();

  await jest.advanceTimersByTimeAsync(2000);

  expect((await opening).offerSdp).toBe('offer');
});

test('muting disables the microphone track', async () => {
  const { track, openConnection } = createPlatform();

  (await openConnection()).setMuted(true);

  expect(track.enabled).toBe(false);
});

test('closing releases the microphone', async () => {
  const { track, openConnection } = createPlatform();

  (await openConnection()).close();

  expect(track.stop).toHaveBeenCalled();
});

test('a refused microphone closes the peer connection', async () => {
  const { peer, getUserMedia, openConnection } = createPlatform();
  getUserMedia.mockRejectedValue(new Error('NotAllowedError'));

  await expect(openConnection()).rejects.toThrow('NotAllowedError');

  expect(peer.close).toHaveBeenCalled();
});

test('an interruption that lasts becomes a failure', async () => {
  const { peer, states, openConnection } = createPlatform();
  await openConnection();

  peer.setConnectionState('disconnected');
  await jest.advanceTimersByTimeAsync(3000);

  expect(states).toEqual(['interrupted', 'failed']);
});

test('an interruption that ends is no failure', async () => {
  const { peer, states, openConnection } = createPlatform();
  await openConnection();

  peer.setConnectionState('disconnected');
  peer.setConnectionState('connected');
  await jest.advanceTimersByTimeAsync(3000);

  expect(states).toEqual(['interrupted', 'connected']);
});

test('a closed connection reports nothing', async () => {
  const { peer, states, openConnection } = createPlatform();
  (await openConnection()).close();

  peer.setConnectionState('failed');

  expect(states).toEqual([]);
});
