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
  /** Whether the server, and not the user, ended the last session. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: null,
  hasExpired: false,
}));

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
export async function endSession(storage: SecureStorage, hasExpired = false): Promise<void> {
  useSessionStore.setState({ session: null, hasExpired });
  await storage.deleteItem(SESSION_KEY);
}

/** Ends a session that the server refuses. A refusal that follows a sign-out is ignored. */
export function expireSession(storage: SecureStorage): void {
  if (getSessionToken()) void endSession(storage, true);
}

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}
