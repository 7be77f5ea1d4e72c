import type { AudioState, CallAudio, IceServer } from './callAudio';

/** An unreachable STUN server or an idle network interface delays gathering by tens of seconds. */
const GATHERING_TIMEOUT_MS = 2000;
/** ICE takes about 30 s to report a failure, which is as long as the server keeps the call. */
const INTERRUPTION_TIMEOUT_MS = 3000;

interface AudioTrack {
  enabled: boolean;
  stop(): void;
}

interface AudioStream {
  getAudioTracks(): AudioTrack[];
}

/** The part of RTCPeerConnection that React Native's and the browser's have in common. */
interface PeerConnection {
  readonly connectionState: string;
  readonly iceGatheringState: string;
  readonly localDescription: { sdp: string } | null;
  addEventListener(
    type: 'connectionstatechange' | 'icegatheringstatechange',
    listener: () => void,
  ): void;
  addTrack(track: AudioTrack, stream: AudioStream): unknown;
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'answer'; sdp: string }): Promise<void>;
  close(): void;
}

interface WebRtcPlatform {
  /** The connection must play the audio that it receives. */
  createPeerConnection(configuration: { iceServers: IceServer[] }): PeerConnection;
  mediaDevices: { getUserMedia(constraints: { audio: true }): Promise<AudioStream> };
}

export function createWebRtcCallAudio(platform: WebRtcPlatform): CallAudio {
  return {
    async openConnection(iceServers, onStateChange) {
      const peer = platform.createPeerConnection({ iceServers });
      const stopWatching = watchConnectionState(peer, onStateChange);
      let tracks: AudioTrack[] = [];
      function close() {
        stopWatching();
        tracks.forEach((track) => track.stop());
        peer.close();
      }
      try {
        const stream = await platform.mediaDevices.getUserMedia({ audio: true });
        tracks = stream.getAudioTracks();
        tracks.forEach((track) => peer.addTrack(track, stream));
        return {
          offerSdp: await createCompleteOffer(peer),
          acceptAnswer: (sdp) => peer.setRemoteDescription({ type: 'answer', sdp }),
          setMuted: (isMuted) => tracks.forEach((track) => (track.enabled = !isMuted)),
          close,
        };
      } catch (error) {
        close();
        throw error;
      }
    },
  };
}

async function createCompleteOffer(peer: PeerConnection): Promise<string> {
  await peer.setLocalDescription();
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, GATHERING_TIMEOUT_MS);
    function resolveIfComplete() {
      if (peer.iceGatheringState !== 'complete') return;
      clearTimeout(timer);
      resolve();
    }
    peer.addEventListener('icegatheringstatechange', resolveIfComplete);
    resolveIfComplete();
  });
  if (!peer.localDescription) throw new Error('localDescription is null after ICE gathering');
  return peer.localDescription.sdp;
}

/** Returns the function that stops the reports. */
function watchConnectionState(
  peer: PeerConnection,
  onStateChange: (state: AudioState) => void,
): () => void {
  let isWatching = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  peer.addEventListener('connectionstatechange', () => {
    clearTimeout(timer);
    if (!isWatching) return;
    const state = peer.connectionState;
    if (state === 'connected' || state === 'failed') onStateChange(state);
    if (state === 'disconnected') {
      timer = setTimeout(() => onStateChange('failed'), INTERRUPTION_TIMEOUT_MS);
      onStateChange('interrupted');
    }
  });
  return () => {
    isWatching = false;
    clearTimeout(timer);
  };
}
