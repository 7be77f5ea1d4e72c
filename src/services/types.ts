import type { Biometrics } from './biometrics';
import type { CapturePermissions } from './capturePermissions';
import type { FileStorage } from './fileStorage';
import type { CompressVideo, MediaPicker } from './mediaPicker';
import type { CallAudio } from './callAudio';
import type { DateTimePickerService } from './dateTimePicker';
import type { SystemCalls } from './systemCalls';
import type { PushService } from './push';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** Everything that depends on the device. An entry point passes an implementation to `Root`. */
export interface Services {
  apiUrl: string;
  biometrics: Biometrics;
  callAudio: CallAudio;
  capturePermissions: CapturePermissions;
  compressVideo: CompressVideo;
  connectivity: Connectivity;
  dateTimePicker: DateTimePickerService;
  deviceName: string | null;
  fileStorage: FileStorage;
  mediaPicker: MediaPicker;
  /** Opens `url` in the system browser. Resolves to the URL that it returns to, or null. */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
  openSocket(url: string, token: string): WebSocket;
  push: PushService;
  secureStorage: SecureStorage;
  /** Sets the scheme of what the system draws in the app, such as the keyboard. */
  setSystemColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
  systemCalls: SystemCalls;
}
