import Constants from 'expo-constants';

import type { Services } from '../types';
import { createCommonNativeServices } from './commonServices';
import { compressVideo } from './compressVideo';

export function createDeviceServices(): Services {
  return {
    ...createCommonNativeServices(),
    apiUrl: getApiUrl(),
    compressVideo,
  };
}

function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('LEDGERLINE_API_URL was not set for this build');
  return apiUrl.replace(/\/$/, '');
}
