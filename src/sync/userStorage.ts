import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

export function getUserStorageKey(userId: string, name: string): string {
  return `ledgerline.${userId}.${name}`;
}

export async function eraseUserStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(getUserStorageKey(userId, ''))),
  );
}

export interface UserStore<State> {
  useState: UseBoundStore<StoreApi<State>>;
  /** Rejects if the stored state is unreadable, so that it is never overwritten. */
  open(userId: string): Promise<void>;
  close(): void;
  /** Changes the state at once, and resolves when the change is on disk. */
  update(getNextState: (state: State) => State): Promise<void>;
}

/** A zustand store that is persisted per user as `{ version, state }`. */
export function createUserStore<State>(
  name: string,
  version: number,
  emptyState: State,
): UserStore<State> {
  const useState = create<State>(() => emptyState);
  let storageKey: string | null = null;
  return {
    useState,
    async open(userId) {
      const key = getUserStorageKey(userId, name);
      const json = await AsyncStorage.getItem(key);
      const stored = json ? JSON.parse(json) : { version, state: emptyState };
      if (stored.version !== version) {
        throw new Error(`store name=${name} has version=${stored.version}, expected ${version}`);
      }
      storageKey = key;
      useState.setState(stored.state, true);
    },
    close() {
      storageKey = null;
      useState.setState(emptyState, true);
    },
    async update(getNextState) {
      if (!storageKey) return;
      const state = getNextState(useState.getState());
      useState.setState(state, true);
      await AsyncStorage.setItem(storageKey, JSON.stringify({ version, state }));
    },
  };
}
