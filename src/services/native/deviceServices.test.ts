import Constants from 'expo-constants';

import { createDeviceServices } from './deviceServices';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('./callAudio', () => ({ createNativeCallAudio: jest.fn() }));
jest.mock('./commonServices', () => ({ createCommonNativeServices: jest.fn() }));
jest.mock('./compressVideo', () => ({}));
jest.mock('./push', () => ({ createPushService: jest.fn() }));
jest.mock('./systemCalls', () => ({ NativeSystemCalls: jest.fn() }));

test('the API address comes from the build, without a trailing slash', () => {
  Constants.expoConfig.extra.apiUrl = 'https://api.example.com/';

  expect(createDeviceServices().apiUrl).toBe('https://api.example.com');
});

test('a build without an API address names the missing setting', () => {
  Constants.expoConfig.extra.apiUrl = undefined;

  expect(createDeviceServices).toThrow('LEDGERLINE_API_URL');
});
