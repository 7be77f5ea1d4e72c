import type { CallAudio } from '@/services/callAudio';
import { createWebRtcCallAudio } from '@/services/webRtcCallAudio';

import { fakeCallAudio } from '../fakeCalls';

/** With the value `webrtc`, calls use the browser's peer connection and microphone. */
const CALL_AUDIO_KEY = 'ledgerline-dev.callAudio';

export function createBrowserCallAudio(): CallAudio {
  if (localStorage.getItem(CALL_AUDIO_KEY) !== 'webrtc') return fakeCallAudio;
  // A phone plays received audio by itself; a browser needs an element.
  const output = Object.assign(document.createElement('audio'), {
    id: 'call-audio',
    autoplay: true,
  });
  document.body.append(output);
  return createWebRtcCallAudio({
    createPeerConnection(configuration) {
      const peer = new RTCPeerConnection(configuration);
      peer.addEventListener('track', ({ track }) => (output.srcObject = new MediaStream([track])));
      return peer;
    },
    mediaDevices: navigator.mediaDevices,
  });
}
