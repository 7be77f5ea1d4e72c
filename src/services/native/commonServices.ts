import * as Device from 'expo-device';
import { Appearance } from 'react-native';

import type { Services } from '../types';
import { openAuthSession } from './authSession';
import { biometrics } from './biometrics';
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
    biometrics,
    capturePermissions,
    connectivity: createConnectivity(),
    dateTimePicker: createDateTimePicker(),
    deviceName: Device.modelName,
    fileStorage: createFileStorage(),
    mediaPicker,
    openAuthSession,
    openSocket,
    secureStorage,
    setSystemColorScheme: Appearance.setColorScheme,
  } satisfies Partial<Services>;
}
