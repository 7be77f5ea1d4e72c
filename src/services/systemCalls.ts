/** Who is on the other end. A withheld number has neither `phone` nor `teammateId`. */
export interface CallParty {
  name?: string | null;
  /** E.164. */
  phone?: string | null;
  teammateId?: string | null;
}

/** What happened outside the app: a push, the lock screen, a headset or a car. */
export type SystemCallEvent =
  | { type: 'ringing' | 'answered'; callId: string; party: CallParty }
  | { type: 'ended'; callId: string }
  | { type: 'muted' | 'held'; callId: string; isOn: boolean }
  | { type: 'digits'; callId: string; digits: string }
  | { type: 'speaker'; isOn: boolean };

export type SystemEndReason = 'remoteEnded' | 'unanswered' | 'answeredElsewhere' | 'failed';

export interface VoipToken {
  platform: 'ios' | 'android';
  token: string;
}

/** The phone's own call screen, ringtone and audio session. Every `callId` is the server's. */
export interface SystemCalls {
  /** Also delivers an answer given before the app started. Returns the unsubscribe function. */
  subscribe(listener: (event: SystemCallEvent) => void): () => void;
  /** Calls `listener` with the current token and each change. Returns the unsubscribe function. */
  subscribeToVoipToken(listener: (token: VoipToken) => void): () => void;
  /** Rings, unless a push has already made this call ring. */
  reportIncoming(callId: string, party: CallParty): void;
  /** Claims the audio session: answers the call if it rings, and otherwise starts it. */
  activateCall(callId: string, party: CallParty): Promise<void>;
  /** Can be repeated. */
  reportConnected(callId: string): void;
  reportEnded(callId: string, reason: SystemEndReason): void;
  /** Ends a hold that the system started for another app's call. */
  resumeCall(callId: string): void;
  setMuted(callId: string, isMuted: boolean): void;
  setSpeaker(isOn: boolean): void;
}
