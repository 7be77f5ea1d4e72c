/** "0:48", "12:05" or "1:02:09" */
export function formatPlaybackTime(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "12 KB" or "3.4 MB" */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.max(1, Math.round(sizeBytes / 1000));
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}

/** Returns `barCount` heights from 0 to 1, relative to the highest of `levels`. */
export function resampleWaveform(levels: readonly number[], barCount: number): number[] {
  const maxLevel = Math.max(0, ...levels) || 1;
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * levels.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / barCount));
    return Math.max(0, ...levels.slice(start, end)) / maxLevel;
  });
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}
