import Constants from 'expo-constants';

import { createCommonNativeServices } from '@/services/native/commonServices';
import type { Services } from '@/services/types';

import { fakeCallAudio, fakeSystemCalls } from './fakeCalls';
import { createFakePushService } from './fakePush';

/** The phone's real services, with fakes for those that need a development build. */
export function createPhoneServices(): Services {
  // The API runs on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  return {
    ...createCommonNativeServices(),
    apiUrl: `http://${host}:8000`,
    callAudio: fakeCallAudio,
    systemCalls: fakeSystemCalls,
    compressVideo: async (uri) => uri,
    push: createFakePushService(),
  };
}
