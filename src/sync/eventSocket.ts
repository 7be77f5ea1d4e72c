import type { ControlFrame, EventFrame } from '@/api/generated';
import { getBackoffDelayMs } from '@/lib/backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 20 s. */
const SILENCE_TIMEOUT_MS = 45_000;

export type ServerEvent = EventFrame['event'];

interface EventSocketOptions {
  open(query: string): WebSocket;
  onEvent(event: ServerEvent): void;
  /** The missed events are unavailable, so everything cached must be fetched again. */
  onReset(): void;
  onConnectionChange(isConnected: boolean): void;
  onUnauthorized(): void;
}

/** The app's one WebSocket. It reconnects with backoff and resumes after `lastEventId`. */
export class EventSocket {
  private socket: WebSocket | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(
    private readonly options: EventSocketOptions,
    public lastEventId: number | null,
  ) {}

  /** Replaces any current connection, which may have died unnoticed. */
  connect(): void {
    this.disconnect();
    const socket = this.options.open(this.lastEventId === null ? '' : `?after=${this.lastEventId}`);
    socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data));
    socket.onclose = ({ code }) =>
      code === UNAUTHORIZED_CLOSE_CODE ? this.options.onUnauthorized() : this.reconnectLater();
    this.socket = socket;
    this.setTimer(() => this.reconnectLater(), CONNECT_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private handleFrame(frame: EventFrame | ControlFrame): void {
    this.setTimer(() => this.reconnectLater(), SILENCE_TIMEOUT_MS);
    if (frame.kind === 'event') this.options.onEvent(frame.event);
    if (frame.kind === 'reset') this.options.onReset();
    this.lastEventId = frame.id;
    if (frame.kind === 'ready' || frame.kind === 'reset') {
      this.failureCount = 0;
      this.options.onConnectionChange(true);
    }
  }

  private reconnectLater(): void {
    this.disconnect();
    // One dropped connection is routine; only a failed reconnect means that we are offline.
    if (this.failureCount > 0) this.options.onConnectionChange(false);
    this.setTimer(() => this.connect(), getBackoffDelayMs(this.failureCount++));
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
