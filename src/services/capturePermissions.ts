export type CaptureDevice = 'microphone' | 'camera';

export interface CapturePermissions {
  /** Prompts if the system still allows it. Resolves to whether access is granted. */
  request(device: CaptureDevice): Promise<boolean>;
  openSettings(): Promise<void>;
}
