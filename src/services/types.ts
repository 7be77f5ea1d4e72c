import type { CapturePermissions } from './capturePermissions';
import type { FileStorage } from './fileStorage';
import type { CompressVideo, MediaPicker } from './mediaPicker';
import type { CallAudio } from './callAudio';
import type { DateTimePickerService } from './dateTimePicker';
import type { SystemCalls } from './systemCalls';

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

  callAudio: CallAudio;

  capturePermissions: CapturePermissions;

  compressVideo: CompressVideo;

  connectivity: Connectivity;

  dateTimePicker: DateTimePickerService;

  deviceName: string | null;

  fileStorage: FileStorage;

  mediaPicker: MediaPicker;

  openSocket(url: string, token: string): WebSocket;

  secureStorage: SecureStorage;

  systemCalls: SystemCalls;
}
