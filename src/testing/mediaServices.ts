/** Each saved file has the size that `sizesByUri` gives its source, or 1000 bytes. */
export function createMediaServices() {
  const storedKeys = new Set();
  const sizesByUri = new Map();
  return {
    capturePermissions: { request: jest.fn(async () => true), openSettings: jest.fn() },
    compressVideo: jest.fn(async (uri) => uri),
    fileStorage: {
      sizesByUri,
      async save(key, uri) {
        storedKeys.add(key);
        return sizesByUri.get(uri) ?? 1000;
      },
      getUri: async (key) => (storedKeys.has(key) ? `file:///${key}` : null),
      listKeys: async () => [...storedKeys],
      delete: async (key) => void storedKeys.delete(key),
      upload: jest.fn(async () => ({ status: 200, body: '{}' })),
      share: jest.fn(async () => {}),
      deleteSharedCopies: async () => {},
    },
    mediaPicker: {
      pickPhotos: jest.fn(async () => []),
      pickDocuments: jest.fn(async () => []),
      recordVideo: jest.fn(async () => []),
    },
  };
}
