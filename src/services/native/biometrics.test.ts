import * as LocalAuthentication from 'expo-local-authentication';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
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

test('a canceled prompt does not authenticate', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await biometrics.authenticate('Unlock Ledgerline')).toBe(false);
});
