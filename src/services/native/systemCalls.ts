/** CallKit on iOS and Core-Telecom on Android. */
import * as Telecom from 'expo-callkit-telecom';
import { randomUUID } from 'expo-crypto';

import type {
  CallParty,
  SystemCallEvent,
  SystemCalls,
  SystemEndReason,
  VoipToken,
} from '../systemCalls';

export class NativeSystemCalls implements SystemCalls {
  private pendingOperation: Promise<unknown> = Promise.resolve();
  /** The system keeps the server's id only for an incoming call. */
  private outgoingCall?: { sessionId: string; callId: string };
  /** The system waits for this request to be fulfilled before it activates the audio session. */
  private answerRequest?: { sessionId: string; requestId: string };
  private connectedSessionId?: string;

  subscribe(listener: (event: SystemCallEvent) => void): () => void {
    const forwardEvent = (sessionId: string, buildEvent: (callId: string) => SystemCallEvent) =>
      this.runInBackground(async () => {
        const session = await Telecom.getActiveCallSession();
        const callId = session?.id === sessionId && this.getCallId(session);
        if (callId) listener(buildEvent(callId));
      });
    const forwardEnd = ({ session }: Telecom.WithSession) => {
      const callId = this.getCallId(session);
      if (callId) listener({ type: 'ended', callId });
    };
    const subscriptions = [
      Telecom.addIncomingCallReportedListener(({ id }) =>
        this.runInBackground(async () => {
          const session = await Telecom.getActiveCallSession();
          // On iOS a push for a call that the app has already reported adds a second session.
          if (session?.id !== id) return Telecom.reportCallEnded(id, 'answeredElsewhere');
          forwardIncomingCall('ringing', session, listener);
        }),
      ),
      Telecom.addCallAnsweredListener(({ id, requestId }) =>
        this.runInBackground(async () => {
          const session = await Telecom.getActiveCallSession();
          if (session?.id !== id) return;
          // A refused duplicate report on iOS resets the audio session's configuration.
          Telecom.prepareAudioSessionForCall(false);
          this.answerRequest = { sessionId: id, requestId };
          forwardIncomingCall('answered', session, listener);
          await this.fulfillAnswerIfConnected();
        }),
      ),
      Telecom.addCallEndedListener(forwardEnd),
      Telecom.addSetMutedActionListener(({ id, isMuted }) =>
        forwardEvent(id, (callId) => ({ type: 'muted', callId, isOn: isMuted })),
      ),
      Telecom.addSetHeldActionListener(({ id, isOnHold }) =>
        forwardEvent(id, (callId) => ({ type: 'held', callId, isOn: isOnHold })),
      ),
      Telecom.addDTMFListener(({ id, digits }) =>
        forwardEvent(id, (callId) => ({ type: 'digits', callId, digits })),
      ),
      Telecom.addAudioRouteChangedListener(({ currentRoute }) => {
        const isOn = currentRoute.outputs.some(({ portType }) => portType === 'builtInSpeaker');
        listener({ type: 'speaker', isOn });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  subscribeToVoipToken(listener: (token: VoipToken) => void): () => void {
    function notifyListener() {
      const current = Telecom.getVoIPPushToken();
      if (!current) return;
      listener({ platform: current.type === 'FCM' ? 'android' : 'ios', token: current.token });
    }
    const subscription = Telecom.addVoIPPushTokenUpdatedListener(notifyListener);
    try {
      Telecom.registerVoIPPush();
    } catch {
      // An Android build without Firebase credentials has no push. Calls still ring in the app.
    }
    notifyListener();
    return () => subscription.remove();
  }

  reportIncoming(callId: string, party: CallParty): void {
    this.runInBackground(async () => {
      if (await this.findSession(callId)) return;
      await Telecom.reportIncomingCall({
        eventId: randomUUID(),
        serverCallId: callId,
        hasVideo: false,
        caller: buildParticipant(callId, party),
      });
    });
  }

  activateCall(callId: string, party: CallParty): Promise<void> {
    return this.enqueueOperation(async () => {
      const session = await this.findSession(callId);
      if (session?.status === 'ringing') await Telecom.answerCall(session.id);
      if (session) return;
      // Also reached for an incoming call that Do Not Disturb kept from ringing.
      const participant = buildParticipant(callId, party);
      const sessionId = await Telecom.startOutgoingCall(participant, { hasVideo: false });
      this.outgoingCall = { sessionId, callId };
    });
  }

  reportConnected(callId: string): void {
    this.updateSession(callId, async ({ id, origin }) => {
      if (this.connectedSessionId === id) return;
      this.connectedSessionId = id;
      if (origin === 'incoming') await this.fulfillAnswerIfConnected();
      else await Telecom.reportOutgoingCallConnected(id);
    });
  }

  reportEnded(callId: string, reason: SystemEndReason): void {
    this.updateSession(callId, ({ id }) => Telecom.reportCallEnded(id, reason));
  }

  resumeCall(callId: string): void {
    this.updateSession(callId, async ({ id, isOnHold }) => {
      if (isOnHold) await Telecom.setHeld(id, false);
    });
  }

  setMuted(callId: string, isMuted: boolean): void {
    this.updateSession(callId, async (session) => {
      if (session.isMuted !== isMuted) await Telecom.setMuted(session.id, isMuted);
    });
  }

  setSpeaker(isOn: boolean): void {
    Telecom.setAudioSessionPortOverride(isOn);
  }

  private async fulfillAnswerIfConnected(): Promise<void> {
    const request = this.answerRequest;
    if (!request || request.sessionId !== this.connectedSessionId) return;
    this.answerRequest = undefined;
    await Telecom.fulfillIncomingCallConnected(request.requestId);
  }

  private getCallId(session: Telecom.CallSession): string | undefined {
    const isOutgoing = this.outgoingCall?.sessionId === session.id;
    return isOutgoing ? this.outgoingCall?.callId : session.incomingCallEvent?.serverCallId;
  }

  private async findSession(callId: string): Promise<Telecom.CallSession | null> {
    const session = await Telecom.getActiveCallSession();
    return session && this.getCallId(session) === callId ? session : null;
  }

  private updateSession(
    callId: string,
    update: (session: Telecom.CallSession) => Promise<void>,
  ): void {
    this.runInBackground(async () => {
      const session = await this.findSession(callId);
      if (session) await update(session);
    });
  }

  /** For reports that the system may refuse without any effect on the call itself. */
  private runInBackground(operation: () => Promise<void>): void {
    this.enqueueOperation(operation).catch(() => {});
  }

  /** Runs operations in order, so that a quick hang-up cannot overtake the start of its call. */
  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.pendingOperation.then(operation);
    this.pendingOperation = result.catch(() => {});
    return result;
  }
}

function forwardIncomingCall(
  type: 'ringing' | 'answered',
  { incomingCallEvent }: Telecom.CallSession,
  listener: (event: SystemCallEvent) => void,
): void {
  if (!incomingCallEvent) return;
  const { serverCallId, caller } = incomingCallEvent;
  const party = { name: caller.displayName, phone: caller.phoneNumber };
  listener({ type, callId: serverCallId, party });
}

function buildParticipant(callId: string, party: CallParty): Telecom.CallParticipant {
  return {
    id: party.teammateId ?? party.phone ?? callId,
    displayName: party.name ?? party.phone ?? 'Unknown caller',
    // Given a number, iOS ignores `displayName` and shows the phone's own contact, if any.
    phoneNumber: party.name ? undefined : (party.phone ?? undefined),
  };
}
