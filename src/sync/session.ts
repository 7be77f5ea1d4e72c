import { create } from 'zustand';

import type { SecureStorage } from '@/services/types';

const SESSION_KEY = 'ledgerline.session';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  isRestored: boolean;
  session: Session | null;
}

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null }));

export async function restoreSession(storage: SecureStorage): Promise<void> {
  // An unreadable keychain means signing in again; the outbox is stored elsewhere.
  const storedSession = await storage.getItem(SESSION_KEY).catch(() => null);
  useSessionStore.setState({
    isRestored: true,
    session: storedSession ? JSON.parse(storedSession) : null,
  });
}

export async function startSession(storage: SecureStorage, session: Session): Promise<void> {
  await storage.setItem(SESSION_KEY, JSON.stringify(session));
  useSessionStore.setState({ session });
}

/** Returns to Sign in. The user's outbox and drafts stay for their next sign-in. */
export async function endSession(storage: SecureStorage): Promise<void> {
  useSessionStore.setState({ session: null });
  await storage.deleteItem(SESSION_KEY);
}

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}
