export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

/** Durable files by key. A URI is never stored, because iOS moves the app's directory on update. */
export interface FileStorage {
  /** Takes over the temporary file at `uri`, and resolves to its size in bytes. */
  save(key: string, uri: string): Promise<number>;
  /** Resolves to null if there is no file at `key`. */
  getUri(key: string): Promise<string | null>;
  listKeys(): Promise<string[]>;
  delete(key: string): Promise<void>;
  /** Posts the file as the request's body. Rejects if no response arrives. */
  upload(key: string, request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Offers the local or remote file at `uri` to other apps, to open, save or send. */
  share(uri: string, fileName: string): Promise<void>;
  /** Deletes the copies that `share` made. */
  deleteSharedCopies(): Promise<void>;
}
