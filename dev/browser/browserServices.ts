import { mediaPicker } from '@/services/native/mediaPicker';
import type { Services } from '@/services/types';

import { fakeSystemCalls } from '../fakeCalls';
import { createFakePushService } from '../fakePush';
import { openAuthSession } from './authSession';
import { createBrowserCallAudio } from './callAudio';
import { capturePermissions, recordVideo } from './capture';
import { dateTimePicker } from './dateTimePicker';
import { fileStorage } from './fileStorage';

/** End-to-end tests set this key to the address of their own server. */
const API_URL_KEY = 'ledgerline-dev.apiUrl';
/** Holds the JSON of a `PushScript`. */
const PUSH_SCRIPT_KEY = 'ledgerline-dev.pushScript';

// As on a phone: multiline inputs grow, none draws a focus ring, and a switch's thumb stays white.
const PHONE_INPUT_STYLES = `
  textarea { field-sizing: content }
  input, textarea { outline: none }
  div:has(+ input[role='switch']) { background-color: #ffffff !important }
`;

/** Browser equivalents of the phone's services, for the preview. */
export function createBrowserServices(): Services {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PHONE_INPUT_STYLES }),
  );
  return {
    apiUrl: localStorage.getItem(API_URL_KEY) ?? `http://${location.hostname}:8000`,
    biometrics: {
      isAvailable: async () => true,
      authenticate: async (promptMessage) => window.confirm(promptMessage),
    },
    capturePermissions,
    // `recordVideo` already records at the final bit rate.
    compressVideo: async (uri) => uri,
    callAudio: createBrowserCallAudio(),
    connectivity: {
      subscribe(listener) {
        const notifyListener = () => listener(navigator.onLine);
        const subscription = new AbortController();
        window.addEventListener('online', notifyListener, { signal: subscription.signal });
        window.addEventListener('offline', notifyListener, { signal: subscription.signal });
        notifyListener();
        return () => subscription.abort();
      },
    },
    dateTimePicker,
    deviceName: 'Browser preview',
    fileStorage,
    mediaPicker: { ...mediaPicker, recordVideo },
    openAuthSession,
    openSocket: (url, token) => new WebSocket(url, ['bearer', token]),
    push: createFakePushService(JSON.parse(localStorage.getItem(PUSH_SCRIPT_KEY) ?? '{}')),
    setSystemColorScheme() {},
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    systemCalls: fakeSystemCalls,
  };
}
