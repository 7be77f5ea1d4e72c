import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { showToast } from '@/components/ui/toasts';

import { releaseAudioFocus, requestAudioFocus } from './audioFocus';
import { useAutoLockPrevention } from './useAutoLockPrevention';

const UPDATE_INTERVAL_MS = 100;
const NEXT_RATES: Record<number, number> = { 1: 1.5, 1.5: 2, 2: 1 };

type FetchUri = () => Promise<string>;

export interface AudioPlayback {
  isPlaying: boolean;
  isLoading: boolean;
  positionMs: number;
  rate: number;
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  cycleRate(): void;
}

/** `fetchUri` is called when playback starts. Key the component by its source. */
export function useAudioPlayback(fetchUri: FetchUri): AudioPlayback {
  const [controller] = useState(() => new PlaybackController());
  useEffect(() => controller.releasePlayer, [controller]);
  const state = useStore(controller.store);
  useAutoLockPrevention(state.isPlaying);
  return {
    ...state,
    play: () => void controller.play(fetchUri),
    pause: controller.pause,
    seekTo: controller.seekTo,
    cycleRate: controller.cycleRate,
  };
}

/** Holds a native player only once it plays, because a conversation can show dozens of bubbles. */
class PlaybackController {
  readonly store = createStore(() => ({
    isPlaying: false,
    isLoading: false,
    positionMs: 0,
    rate: 1,
  }));
  private player?: AudioPlayer;
  private subscription?: { remove(): void };
  private isLoaded = false;
  private wasPlaying = false;

  async play(fetchUri: FetchUri): Promise<void> {
    if (!requestAudioFocus(this.pause)) return;
    this.store.setState({ isPlaying: true, isLoading: !this.isLoaded });
    try {
      await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
      const uri = this.player ? null : await fetchUri();
      if (!this.store.getState().isPlaying) return;
      if (!this.player) {
        this.player = createAudioPlayer(uri, { updateInterval: UPDATE_INTERVAL_MS });
        this.subscription = this.player.addListener('playbackStatusUpdate', this.handleStatus);
      } else if (this.isLoaded) this.startPlayer();
    } catch {
      this.handleFailure();
    }
  }

  pause = (): void => {
    this.wasPlaying = false;
    this.player?.pause();
    this.store.setState({ isPlaying: false, isLoading: false });
  };

  seekTo = (positionMs: number): void => {
    this.store.setState({ positionMs });
    if (this.isLoaded) void this.player?.seekTo(positionMs / 1000);
  };

  cycleRate = (): void => {
    const rate = NEXT_RATES[this.store.getState().rate] ?? 1;
    this.store.setState({ rate });
    if (this.isLoaded && this.store.getState().isPlaying)
      this.player?.setPlaybackRate(rate, 'high');
  };

  releasePlayer = (): void => {
    this.subscription?.remove();
    this.pause();
    this.player?.remove();
    this.player?.release();
    this.player = undefined;
    this.isLoaded = false;
    releaseAudioFocus(this.pause);
  };

  private startPlayer(): void {
    this.player?.setPlaybackRate(this.store.getState().rate, 'high');
    this.player?.play();
  }

  private handleStatus = (status: AudioStatus): void => {
    if (status.error) return this.handleFailure();
    if (status.didJustFinish) {
      this.releasePlayer();
      return this.store.setState({ positionMs: 0 });
    }
    // The system pauses for an alarm, unplugged headphones or the app going to the background.
    if (this.wasPlaying && !status.playing && !status.isBuffering && this.player?.paused)
      this.pause();
    this.wasPlaying = status.playing;
    if (this.isLoaded) {
      const positionMs = status.currentTime * 1000;
      return this.store.setState({ positionMs, isLoading: status.isBuffering });
    }
    if (!status.isLoaded) return;
    this.isLoaded = true;
    const { isPlaying, positionMs } = this.store.getState();
    if (positionMs > 0) this.seekTo(positionMs);
    if (isPlaying) this.startPlayer();
  };

  private handleFailure(): void {
    this.releasePlayer();
    showToast('Couldn’t play this. Check your connection and try again.', 'error');
  }
}
