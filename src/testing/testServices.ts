import { dateTimePicker } from './dateTimePicker';
import { API_URL } from './FakeServer';
import { createTestCallAudio, createTestSystemCalls } from './testCalls';
import { createMediaServices } from './mediaServices';
import { createSettingsServices } from './settingsServices';

export function createTestServices(server) {
  const secureItems = new Map();
  const connectivityListeners = new Set();
  let hasNetwork = true;
  return {
    ...createMediaServices(),
    ...createSettingsServices(),
    apiUrl: API_URL,
    callAudio: createTestCallAudio(),
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(hasNetwork);
        return () => connectivityListeners.delete(listener);
      },
      setHasNetwork(value) {
        hasNetwork = server.isReachable = value;
        connectivityListeners.forEach((listener) => listener(value));
      },
    },
    dateTimePicker,
    deviceName: 'Test phone',
    openSocket: server.openSocket,
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    systemCalls: createTestSystemCalls(),
  };
}
