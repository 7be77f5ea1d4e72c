import * as Device from 'expo-device';

import type { Services } from '../types';
import { createConnectivity } from './connectivity';
import { createDateTimePicker } from './dateTimePicker';
import { secureStorage } from './secureStorage';
import { openSocket } from './socket';

/** The services that need no custom native code, and so also run in Expo Go. */
export function createCommonNativeServices() {
  return {
    connectivity: createConnectivity(),

    dateTimePicker: createDateTimePicker(),

    deviceName: Device.modelName,

    openSocket,

    secureStorage,
  } satisfies Partial<Services>;
}
