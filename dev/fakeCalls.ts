import type { CallAudio } from '@/services/callAudio';
import type { SystemCalls } from '@/services/systemCalls';

/** Connects at once and carries no sound, like the development server's voice engine. */
export const fakeCallAudio: CallAudio = {
  openConnection: async (_iceServers, onStateChange) => ({
    offerSdp: 'v=0',
    acceptAnswer: async () => onStateChange('connected'),
    setMuted() {},
    close() {},
  }),
};

/** A device without a system call screen: calls appear only in the app. */
export const fakeSystemCalls: SystemCalls = {
  subscribe: () => () => {},
  subscribeToVoipToken: () => () => {},
  reportIncoming() {},
  async activateCall() {},
  reportConnected() {},
  reportEnded() {},
  resumeCall() {},
  setMuted() {},
  setSpeaker() {},
};
