import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` when the app enters or leaves the foreground. */
export function subscribeToForeground(listener: (isInForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToForeground, () => AppState.currentState !== 'background');
}
