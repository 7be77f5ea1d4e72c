import { requestRecordingPermissionsAsync } from 'expo-audio';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import type { CapturePermissions } from '../capturePermissions';

export const capturePermissions: CapturePermissions = {
  async request(device) {
    const { granted } = await (device === 'camera'
      ? requestCameraPermissionsAsync()
      : requestRecordingPermissionsAsync());
    return granted;
  },
  openSettings: () => Linking.openSettings(),
};
