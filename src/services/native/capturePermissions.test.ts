import { capturePermissions } from './capturePermissions';

jest.mock('expo-audio', () => ({
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

test.each([
  ['microphone', true],
  ['camera', false],
])('the %s has a permission of its own', async (device, isGranted) => {
  expect(await capturePermissions.request(device)).toBe(isGranted);
});
