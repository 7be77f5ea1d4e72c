import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';

import { createConnectivity } from './connectivity';
import { secureStorage } from './secureStorage';
import { openSocket } from './socket';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('the token stays readable while the phone is locked', async () => {
  await secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('the socket sends the token as a bearer header', () => {
  globalThis.WebSocket = jest.fn();

  openSocket('wss://api.example.com/events', 'token');

  expect(WebSocket).toHaveBeenCalledWith('wss://api.example.com/events', null, {
    headers: { Authorization: 'Bearer token' },
  });
});

test('an unknown network state counts as connected', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  NetInfo.addEventListener.mock.calls[0][0]({ isConnected: null });

  expect(listener).toHaveBeenCalledWith(true);
});
