import * as LocalAuthentication from 'expo-local-authentication';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
])('security level %s gives isAvailable=%p', async (level, isAvailable) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(
    LocalAuthentication.SecurityLevel[level],
  );

  expect(await biometrics.isAvailable()).toBe(isAvailable);
});
