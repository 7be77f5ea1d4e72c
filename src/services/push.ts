export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushRegistration {
  platform: 'ios' | 'android';
  token: string;
}

export interface PushNotification {
  /** The route that the notification is about. */
  path: string;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Asks for permission, at most once per launch. Resolves to null unless it is granted. */
  register(): Promise<PushRegistration | null>;
  /** Invalidates the token with Apple or Google, for when the server cannot be told. */
  unregister(): Promise<void>;
  /**
   * Calls `listener` for each tapped notification, including the one that launched the app.
   * Returns the unsubscribe function.
   */
  onNotification(listener: (notification: PushNotification) => void): () => void;
  /** While the app is open, a notification about `path` is not shown. */
  setVisiblePath(path: string): void;
  openSettings(): Promise<void>;
}
