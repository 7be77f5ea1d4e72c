import Constants from 'expo-constants';

import type { Services } from '../types';
import { createNativeCallAudio } from './callAudio';
import { createCommonNativeServices } from './commonServices';
import { compressVideo } from './compressVideo';
import { createPushService } from './push';
import { NativeSystemCalls } from './systemCalls';

export function createDeviceServices(): Services {
  return {
    ...createCommonNativeServices(),
    apiUrl: getApiUrl(),
    callAudio: createNativeCallAudio(),
    systemCalls: new NativeSystemCalls(),
    compressVideo,
    push: createPushService(),
  };
}

function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('LEDGERLINE_API_URL was not set for this build');
  return apiUrl.replace(/\/$/, '');
}
