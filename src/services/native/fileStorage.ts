import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStorage } from '../fileStorage';

export function createFileStorage(): FileStorage {
  const storageDirectory = new Directory(Paths.document, 'attachments');
  const shareDirectory = new Directory(Paths.cache, 'shared');
  const getFile = (key: string) => new File(storageDirectory, key);
  return {
    async save(key, uri) {
      storageDirectory.create({ idempotent: true });
      await new File(uri).move(getFile(key));
      return getFile(key).size;
    },

    getUri: async (key) => (getFile(key).exists ? getFile(key).uri : null),

    listKeys: async () =>
      storageDirectory.exists ? storageDirectory.list().map(({ name }) => name) : [],

    async delete(key) {
      if (getFile(key).exists) getFile(key).delete();
    },

    upload: (key, { url, headers, signal, onProgress }) =>
      getFile(key).upload(url, {
        httpMethod: 'POST',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      }),

    async share(uri, fileName) {
      shareDirectory.create({ idempotent: true });
      // The other app shows the file's own name, so the copy gets the name that the user knows.
      const copy = new File(shareDirectory, fileName.replace(/[/\\%#?]/g, '_'));
      if (copy.exists) copy.delete();
      await (uri.startsWith('file:')
        ? new File(uri).copy(copy)
        : File.downloadFileAsync(uri, copy));
      await shareAsync(copy.uri, { dialogTitle: fileName });
    },

    async deleteSharedCopies() {
      if (shareDirectory.exists) shareDirectory.delete();
    },
  };
}
