/** A temporary file, which the system may purge. */
export interface PickedFile {
  uri: string;
  fileName: string;
  width?: number;
  height?: number;
  durationMs?: number;
  waveform?: number[];
}

/** Each function resolves to an empty list if the user cancels. */
export interface MediaPicker {
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
  recordVideo(maxDurationMs: number): Promise<PickedFile[]>;
}

/** Resolves to the URI of an MP4 copy of the video at `uri`, at about `bitRate` bits a second. */
export type CompressVideo = (uri: string, bitRate: number) => Promise<string>;
