export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

/** `interrupted` can recover without help. `failed` needs a new connection. */
export type AudioState = 'connected' | 'interrupted' | 'failed';

export interface AudioConnection {
  /** Includes the ICE candidates, because the server does not accept trickled ones. */
  offerSdp: string;
  acceptAnswer(answerSdp: string): Promise<void>;
  setMuted(isMuted: boolean): void;
  /** Releases the microphone. No state is reported afterwards. */
  close(): void;
}

export interface CallAudio {
  openConnection(
    iceServers: IceServer[],
    onStateChange: (state: AudioState) => void,
  ): Promise<AudioConnection>;
}
