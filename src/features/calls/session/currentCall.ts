import { create } from 'zustand';

import type { CallResponse } from '@/api/generated';
import type { CallParty } from '@/services/systemCalls';

/** This device's part in a call. `disconnected` is a live call that has lost its device. */
export type CallPhase =
  'incoming' | 'connecting' | 'connected' | 'reconnecting' | 'disconnected' | 'ended';

export interface CallOutcome {
  title: string;
  description?: string;
  /** A failure stays on screen, with an offer to call again. */
  isFailure?: boolean;
}

export interface CurrentCall {
  id: string;
  party: CallParty;
  phase: CallPhase;
  /** Null until the server has described the call. */
  call: CallResponse | null;
  isMuted: boolean;
  isSpeakerOn: boolean;
  /** Set for a few seconds after a transfer or a move to the cell has failed. */
  notice?: string;
  /** Set in the `ended` phase. */
  outcome?: CallOutcome;
}

/** Only `CallController` writes it. */
export const useCurrentCallStore = create<{ current: CurrentCall | null }>(() => ({
  current: null,
}));

export function useCurrentCall(): CurrentCall | null {
  return useCurrentCallStore((state) => state.current);
}

/** Returns the current call unless it has ended. */
export function getOngoingCall(): CurrentCall | null {
  const { current } = useCurrentCallStore.getState();
  return current?.phase === 'ended' ? null : current;
}
