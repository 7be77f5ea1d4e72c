import * as Device from 'expo-device';

import type { Services } from '../types';
import { capturePermissions } from './capturePermissions';
import { createConnectivity } from './connectivity';
import { createDateTimePicker } from './dateTimePicker';
import { createFileStorage } from './fileStorage';
import { mediaPicker } from './mediaPicker';
import { secureStorage } from './secureStorage';
import { openSocket } from './socket';

/** The services that need no custom native code, and so also run in Expo Go. */
export function createCommonNativeServices() {
  return {
    capturePermissions,

    connectivity: createConnectivity(),

    dateTimePicker: createDateTimePicker(),

    deviceName: Device.modelName,

    fileStorage: createFileStorage(),

    mediaPicker,

    openSocket,

    secureStorage,
  } satisfies Partial<Services>;
}
