import type { FileStorage } from '@/services/fileStorage';

const openCache = () => caches.open('ledgerline-attachments');

async function readBlob(key: string): Promise<Blob | undefined> {
  const response = await (await openCache()).match(`/${key}`);
  return response?.blob();
}

export const fileStorage: FileStorage = {
  async save(key, uri) {
    const blob = await (await fetch(uri)).blob();
    await (await openCache()).put(`/${key}`, new Response(blob));
    return blob.size;
  },

  async getUri(key) {
    const blob = await readBlob(key);
    return blob ? URL.createObjectURL(blob) : null;
  },

  async listKeys() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },

  async delete(key) {
    await (await openCache()).delete(`/${key}`);
  },

  async upload(key, { url, headers, signal, onProgress }) {
    const blob = await readBlob(key);
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      // fetch does not report upload progress.
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded }) => onProgress(loaded);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`upload of key=${key} failed`));
      signal.addEventListener('abort', () => request.abort());
      request.send(blob);
    });
  },

  async share(uri, fileName) {
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`download failed with status=${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  deleteSharedCopies: async () => {},
};
