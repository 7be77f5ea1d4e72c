import { isTransientError } from '@/api/errors';
import { getBackoffDelayMs } from '@/lib/backoff';
import type { AudioConnection, AudioState, CallAudio, IceServer } from '@/services/callAudio';

/** The server keeps a disconnected call for as long. */
const RECONNECT_TIMEOUT_MS = 30_000;
const MAX_RETRY_DELAY_MS = 2000;

/** Sends an SDP offer to the server, and resolves to its answer. */
type SdpExchange = (offerSdp: string) => Promise<string>;

interface AudioSessionOptions {
  callAudio: CallAudio;
  exchangeReconnectionSdp: SdpExchange;
  onPhaseChange(phase: 'connected' | 'reconnecting'): void;
  onLost(): void;
}

/** One call's audio on this device. It replaces a failed connection until the timeout. */
export class AudioSession {
  /** Whether the server may count this device as being on the call. */
  hasSentOffer = false;
  isClosed = false;
  private connection?: AudioConnection;
  private iceServers: IceServer[] = [];
  private isMuted = false;
  private isNegotiating = false;
  private retryCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private lossTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: AudioSessionOptions) {}

  async connect(iceServers: IceServer[], exchangeSdp: SdpExchange): Promise<void> {
    if (this.isClosed) return;
    this.iceServers = iceServers;
    this.isNegotiating = true;
    try {
      this.closeConnection();
      const connection = await this.options.callAudio.openConnection(iceServers, (state) =>
        this.handleState(state),
      );
      if (this.isClosed) return connection.close();
      this.connection = connection;
      connection.setMuted(this.isMuted);
      this.hasSentOffer = true;
      const answerSdp = await exchangeSdp(connection.offerSdp);
      if (!this.isClosed) await connection.acceptAnswer(answerSdp);
    } finally {
      this.isNegotiating = false;
    }
  }

  reconnect(): void {
    if (this.isClosed || this.isNegotiating) return;
    clearTimeout(this.retryTimer);
    this.lossTimer ??= setTimeout(this.options.onLost, RECONNECT_TIMEOUT_MS);
    this.options.onPhaseChange('reconnecting');
    this.connect(this.iceServers, this.options.exchangeReconnectionSdp).catch((error: unknown) => {
      if (this.isClosed) return;
      if (!isTransientError(error)) return this.options.onLost();
      const delayMs = Math.min(getBackoffDelayMs(this.retryCount++), MAX_RETRY_DELAY_MS);
      this.retryTimer = setTimeout(() => this.reconnect(), delayMs);
    });
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.connection?.setMuted(isMuted);
  }

  close(): void {
    this.isClosed = true;
    this.stopReconnecting();
    this.closeConnection();
  }

  private handleState(state: AudioState): void {
    if (this.isClosed) return;
    if (state === 'failed') return this.reconnect();
    if (state === 'connected') this.stopReconnecting();
    this.options.onPhaseChange(state === 'connected' ? 'connected' : 'reconnecting');
  }

  private stopReconnecting(): void {
    clearTimeout(this.retryTimer);
    clearTimeout(this.lossTimer);
    this.lossTimer = undefined;
    this.retryCount = 0;
  }

  private closeConnection(): void {
    this.connection?.close();
    this.connection = undefined;
  }
}
