import { mediaDevices, registerGlobals, RTCPeerConnection } from '@livekit/react-native-webrtc';

import type { CallAudio } from '../callAudio';
import { createWebRtcCallAudio } from '../webRtcCallAudio';

export function createNativeCallAudio(): CallAudio {
  // Also registers the listeners that the iOS audio engine waits for before it starts.
  registerGlobals();
  return createWebRtcCallAudio({
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    mediaDevices,
  });
}
