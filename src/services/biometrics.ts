export interface Biometrics {
  /** Resolves to whether the phone has a face, fingerprint or passcode to check. */
  isAvailable(): Promise<boolean>;
  /** Resolves to whether the user passed the check. */
  authenticate(promptMessage: string): Promise<boolean>;
}
