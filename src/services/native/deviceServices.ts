import Constants from 'expo-constants';

import type { Services } from '../types';
import { createCommonNativeServices } from './commonServices';

export function createDeviceServices(): Services {
  return {
    ...createCommonNativeServices(),
    apiUrl: getApiUrl(),
  };
}

function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('LEDGERLINE_API_URL was not set for this build');
  return apiUrl.replace(/\/$/, '');
}
