import * as LocalAuthentication from 'expo-local-authentication';

import type { Biometrics } from '../biometrics';

export const biometrics: Biometrics = {
  async isAvailable() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level !== LocalAuthentication.SecurityLevel.NONE;
  },
  async authenticate(promptMessage) {
    const { success } = await LocalAuthentication.authenticateAsync({ promptMessage });
    return success;
  },
};
