import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Video } from 'react-native-compressor';

import { compressVideo } from './compressVideo';
import { createFileStorage } from './fileStorage';
import { mediaPicker } from './mediaPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }));

function createCachedFile(name) {
  const file = new File(Paths.cache, name);
  file.write('content');
  return file.uri;
}

test('a saved file moves out of the purgeable cache', async () => {
  const storage = createFileStorage();
  const uri = createCachedFile('picked.pdf');

  const sizeBytes = await storage.save('saved.pdf', uri);

  expect([sizeBytes, new File(uri).exists]).toEqual([7, false]);
  expect(await storage.getUri('saved.pdf')).toContain(Paths.document.uri);
});

test('a deleted file has no URI', async () => {
  const storage = createFileStorage();
  await storage.save('deleted.pdf', createCachedFile('picked.pdf'));

  await storage.delete('deleted.pdf');

  expect(await storage.getUri('deleted.pdf')).toBeNull();
});

test('a shared copy stays in its directory whatever its name', async () => {
  await createFileStorage().share(createCachedFile('source.pdf'), '../Plan.pdf');

  expect(shareAsync.mock.calls[0][0]).toMatch(/shared\/\.\._Plan\.pdf$/);
});

test('a saved file is listed by its key', async () => {
  const storage = createFileStorage();

  await storage.save('listed.pdf', createCachedFile('picked.pdf'));

  expect(await storage.listKeys()).toContain('listed.pdf');
});

test('shared copies can be deleted', async () => {
  const storage = createFileStorage();
  await storage.share(createCachedFile('source.pdf'), 'Plan.pdf');

  await storage.deleteSharedCopies();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

test('an upload reports the bytes that were sent', async () => {
  jest.spyOn(File.prototype, 'upload').mockImplementationOnce(async (_url, { onProgress }) => {
    onProgress({ bytesSent: 3, totalBytes: 7 });
    return { status: 200, body: '{}' };
  });
  const onProgress = jest.fn();

  await createFileStorage().upload('sent.pdf', { url: 'https://example.com/media', onProgress });

  expect(onProgress).toHaveBeenCalledWith(3);
});

test('a picked document keeps its name', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///1.pdf', name: 'Trust.pdf' }] });

  expect(await mediaPicker.pickDocuments()).toEqual([
    { uri: 'file:///1.pdf', fileName: 'Trust.pdf' },
  ]);
});

test('the camera gets its limit in seconds', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  await mediaPicker.recordVideo(120_000);

  expect(launchCameraAsync.mock.calls[0][0].videoMaxDuration).toBe(120);
});

test('a converted photo is named by its new type', async () => {
  const asset = { uri: 'file:///1.jpg', fileName: 'IMG_1.HEIC', mimeType: 'image/jpeg' };
  launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });

  expect(await mediaPicker.pickPhotos(1)).toMatchObject([{ fileName: 'Photo.jpeg' }]);
});

test('compressing a video deletes the original', async () => {
  const uri = createCachedFile('camera.mov');
  Video.compress.mockResolvedValue('file:///compressed.mp4');

  await compressVideo(uri, 1_200_000);

  expect(new File(uri).exists).toBe(false);
});
