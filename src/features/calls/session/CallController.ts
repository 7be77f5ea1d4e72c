import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { ApiError, getErrorMessage } from '@/api/errors';
import * as api from '@/api/generated';
import type { CallConnectionResponse, CallResponse } from '@/api/generated';
import { setIsCallInProgress } from '@/components/common/media/audioFocus';
import type { CallParty, SystemCallEvent, SystemEndReason } from '@/services/systemCalls';
import type { Services } from '@/services/types';
import { fetchQueryData } from '@/sync/fetchQueryData';

import { cacheCall, subscribeToCalls } from '../cache';
import { getCallParty } from '../labels';
import { createLatenciesQuery, fetchIceServers, findNearestRegionId } from '../regions';
import { AudioSession } from './AudioSession';
import {
  getOngoingCall,
  useCurrentCallStore,
  type CallOutcome,
  type CallPhase,
  type CurrentCall,
} from './currentCall';
import { leaveCall } from './leaveCall';
import { CALL_ENDED, CONNECTION_LOST, describeFailedHandoff, findOutcome } from './outcomes';

const OUTCOME_DURATION_MS = 1500;
const NOTICE_DURATION_MS = 10_000;

interface CallControllerOptions {
  services: Pick<Services, 'callAudio' | 'systemCalls'>;
  queryClient: QueryClient;
  showCallScreen(): void;
  showError(error: unknown): void;
}

interface ConnectionPlan {
  regionId: string | undefined;
  sendOffer(offerSdp: string): Promise<CallConnectionResponse>;
}

/** Keeps the server, the audio and the phone's own call screen in step for this device's call. */
export class CallController {
  private audio?: AudioSession;
  private dismissTimer?: ReturnType<typeof setTimeout>;
  private noticeTimer?: ReturnType<typeof setTimeout>;
  private pendingDigits: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: CallControllerOptions) {}

  private get system() {
    return this.options.services.systemCalls;
  }

  /** Returns the function that stops the controller and leaves its call. */
  start(): () => void {
    const unsubscribeFunctions = [
      subscribeToCalls((call, isNewVersion) => this.handleCallUpdate(call, isNewVersion)),
      this.system.subscribe((event) => this.handleSystemEvent(event)),
    ];
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      this.hangUp();
      this.dismissOutcome();
    };
  }

  /** Catches up with the server: finds a call that rings, and notices one that has ended. */
  async refreshCalls(): Promise<CallResponse[]> {
    const { items } = await api.listLiveCalls();
    const ongoing = getOngoingCall();
    const isKnownToServer = ongoing?.call || ongoing?.phase === 'incoming';
    if (ongoing && isKnownToServer && !items.some(({ id }) => id === ongoing.id)) {
      this.cacheCall(await api.getCall({ path: { call_id: ongoing.id } }));
    }
    for (const call of items) {
      if (this.cacheCall(call) && !getOngoingCall()) this.adoptCall(call);
    }
    return items;
  }

  placeCall(party: CallParty): void {
    if (getOngoingCall()) return this.options.showCallScreen();
    const { queryClient } = this.options;
    const id = randomUUID();
    const callee = party.teammateId ? { teammateId: party.teammateId } : { phone: party.phone };
    void this.connectCall(this.beginCall(id, party, 'connecting'), async () => {
      const latenciesMs = await fetchQueryData(queryClient, createLatenciesQuery(queryClient));
      return {
        regionId: findNearestRegionId(latenciesMs),
        sendOffer: (offerSdp) => api.placeCall({ body: { id, ...callee, offerSdp, latenciesMs } }),
      };
    });
  }

  /** Answers the incoming call, or rejoins the disconnected one. */
  joinCall(): void {
    const ongoing = getOngoingCall();
    if (ongoing?.phase !== 'incoming' && ongoing?.phase !== 'disconnected') return;
    const path = { call_id: ongoing.id };
    const request = ongoing.phase === 'incoming' ? api.answerCall : api.reconnectCall;
    void this.connectCall(ongoing, async () => ({
      regionId: (ongoing.call ?? (await api.getCall({ path }))).region,
      sendOffer: (offerSdp) => request({ path, body: { offerSdp } }),
    }));
  }

  /** Ends or declines the call. The audio stops at once, whether or not the server is reachable. */
  hangUp(): void {
    const ongoing = getOngoingCall();
    if (!ongoing) return;
    leaveCall(ongoing.id, ongoing.phase === 'disconnected' || this.audio?.hasSentOffer === true);
    this.endCall(ongoing.phase === 'incoming' ? null : CALL_ENDED, 'remoteEnded');
  }

  dismissOutcome(): void {
    clearTimeout(this.dismissTimer);
    if (!getOngoingCall()) useCurrentCallStore.setState({ current: null });
  }

  setMuted(isMuted: boolean): void {
    const ongoing = getOngoingCall();
    if (!ongoing || ongoing.isMuted === isMuted) return;
    this.updateCall({ isMuted });
    this.audio?.setMuted(isMuted);
    this.system.setMuted(ongoing.id, isMuted);
    this.sendMuteState();
  }

  setSpeaker(isSpeakerOn: boolean): void {
    this.system.setSpeaker(isSpeakerOn);
    this.updateCall({ isSpeakerOn });
  }

  async setHeld(callId: string, isOn: boolean): Promise<void> {
    if (!isOn) this.system.resumeCall(callId);
    this.cacheCall(await api.setCallHold({ path: { call_id: callId }, body: { isOn } }));
  }

  /** Requests are sent one at a time, so that the digits arrive in order. */
  sendDigits(callId: string, digits: string): void {
    this.pendingDigits = this.pendingDigits
      .then(() => api.sendCallDigits({ path: { call_id: callId }, body: { digits } }))
      .catch(this.options.showError);
  }

  private async connectCall(
    { id, party }: CurrentCall,
    planConnection: () => Promise<ConnectionPlan>,
  ): Promise<void> {
    const audio = (this.audio = this.createAudioSession(id));
    this.updateCall({ phase: 'connecting' });
    this.options.showCallScreen();
    try {
      const [plan] = await Promise.all([planConnection(), this.system.activateCall(id, party)]);
      const iceServers = await fetchIceServers(this.options.queryClient, plan.regionId);
      await audio.connect(iceServers, async (offerSdp) => {
        const { call, answerSdp } = await plan.sendOffer(offerSdp);
        // A hang-up during this request can have reached the server first.
        if (audio.isClosed) leaveCall(id, true);
        this.cacheCall(call);
        return answerSdp;
      });
    } catch (error) {
      if (audio.isClosed) return;
      // After an ApiError the server has not connected this device.
      if (!(error instanceof ApiError)) leaveCall(id, audio.hasSentOffer);
      const description = getErrorMessage(error);
      this.endCall({ title: 'Call failed', description, isFailure: true }, 'failed');
    }
  }

  private createAudioSession(callId: string): AudioSession {
    return new AudioSession({
      callAudio: this.options.services.callAudio,
      exchangeReconnectionSdp: async (offerSdp) => {
        const response = await api.reconnectCall({ path: { call_id: callId }, body: { offerSdp } });
        this.cacheCall(response.call);
        return response.answerSdp;
      },
      onPhaseChange: (phase) => {
        this.updateCall({ phase });
        this.reportIfConnected();
      },
      onLost: () => {
        leaveCall(callId, true);
        this.endCall(CONNECTION_LOST, 'failed');
      },
    });
  }

  private handleCallUpdate(call: CallResponse, isNewVersion: boolean): void {
    const ongoing = getOngoingCall();
    const legStatus = call.ownLeg?.status;
    if (ongoing?.id !== call.id) {
      // Events are replayed after a reconnect, so only the server can say that this is current.
      const needsDevice = legStatus === 'ringing' || legStatus === 'reconnecting';
      if (needsDevice && isNewVersion) this.refreshCalls().catch(() => {});
      return;
    }
    this.updateCall({ call, party: getCallParty(call) });
    const outcome = findOutcome(call);
    if (!this.audio) {
      if (outcome) this.endCall(null, 'unanswered');
      else if (legStatus === 'connected') this.endCall(null, 'answeredElsewhere');
    } else if (outcome) {
      this.endCall(outcome, outcome.isFailure ? 'failed' : 'remoteEnded');
    } else {
      if (legStatus === 'reconnecting' && ongoing.phase !== 'connecting') this.audio.reconnect();
      this.reportIfConnected();
      this.sendMuteState();
      const failure = ongoing.call && describeFailedHandoff(ongoing.call, call);
      if (failure) this.showNotice(failure);
    }
  }

  private handleSystemEvent(event: SystemCallEvent): void {
    if (event.type === 'speaker') return this.updateCall({ isSpeakerOn: event.isOn });
    if ('party' in event && !getOngoingCall()) {
      this.beginCall(event.callId, event.party, 'incoming');
      this.options.showCallScreen();
      this.refreshCalls().catch(() => {});
    }
    if (getOngoingCall()?.id !== event.callId) return;
    if (event.type === 'answered') this.joinCall();
    if (event.type === 'ended') this.hangUp();
    if (event.type === 'muted') this.setMuted(event.isOn);
    if (event.type === 'held') this.setHeld(event.callId, event.isOn).catch(this.options.showError);
    if (event.type === 'digits') this.sendDigits(event.callId, event.digits);
  }

  private adoptCall(call: CallResponse): void {
    const party = getCallParty(call);
    if (call.ownLeg?.status === 'reconnecting')
      this.beginCall(call.id, party, 'disconnected', call);
    if (call.ownLeg?.status !== 'ringing') return;
    this.beginCall(call.id, party, 'incoming', call);
    this.system.reportIncoming(call.id, party);
    this.options.showCallScreen();
  }

  private beginCall(id: string, party: CallParty, phase: CallPhase, call?: CallResponse) {
    clearTimeout(this.dismissTimer);
    setIsCallInProgress(true);
    const current = { id, party, phase, call: call ?? null, isMuted: false, isSpeakerOn: false };
    useCurrentCallStore.setState({ current });
    return current;
  }

  /** Without an `outcome` the call leaves the screen at once. */
  private endCall(outcome: CallOutcome | null, reason: SystemEndReason): void {
    const ongoing = getOngoingCall();
    if (!ongoing) return;
    clearTimeout(this.noticeTimer);
    this.audio?.close();
    this.audio = undefined;
    setIsCallInProgress(false);
    this.system.reportEnded(ongoing.id, reason);
    useCurrentCallStore.setState({ current: outcome && { ...ongoing, phase: 'ended', outcome } });
    if (outcome && !outcome.isFailure) {
      this.dismissTimer = setTimeout(() => this.dismissOutcome(), OUTCOME_DURATION_MS);
    }
  }

  private reportIfConnected(): void {
    const ongoing = getOngoingCall();
    if (ongoing?.phase === 'connected' && ongoing.call?.state !== 'ringing') {
      this.system.reportConnected(ongoing.id);
    }
  }

  /** The microphone is muted locally. The server's copy follows, and must not stay muted alone. */
  private sendMuteState(): void {
    const ongoing = getOngoingCall();
    if (!ongoing?.call?.ownLeg || ongoing.call.ownLeg.isMuted === ongoing.isMuted) return;
    api.setCallMute({ path: { call_id: ongoing.id }, body: { isOn: ongoing.isMuted } }).then(
      (call) => this.cacheCall(call),
      (error: unknown) => {
        if (ongoing.isMuted || getOngoingCall()?.id !== ongoing.id) return;
        this.setMuted(true);
        this.options.showError(error);
      },
    );
  }

  private showNotice(notice: string): void {
    clearTimeout(this.noticeTimer);
    this.updateCall({ notice });
    this.noticeTimer = setTimeout(() => this.updateCall({ notice: undefined }), NOTICE_DURATION_MS);
  }

  private updateCall(changes: Partial<CurrentCall>): void {
    const ongoing = getOngoingCall();
    if (ongoing) useCurrentCallStore.setState({ current: { ...ongoing, ...changes } });
  }

  private cacheCall(call: CallResponse): boolean {
    return cacheCall(this.options.queryClient, call);
  }
}
