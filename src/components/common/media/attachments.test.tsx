import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { NO_PROGRESS_TIMEOUT_MS } from '@/sync/uploadFile';
import { buildConversation } from '@/testing/factories';
import { FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp, typeText } from '@/testing/renderApp';

const SEND_ROUTE = 'POST /conversations/:id/messages';

let server;
let conversation;
let services;

beforeEach(() => {
  server = new FakeServer();
  conversation = buildConversation();
  server.conversations = [conversation];
});

async function openConversation(options = {}) {
  services = await renderApp(server, { path: `/conversations/${conversation.id}`, ...options });
}

async function attachFiles(...fileNames) {
  const files = fileNames.map((fileName) => ({ uri: fileName, fileName }));
  services.mediaPicker.pickDocuments.mockResolvedValueOnce(files);
  await pressButton('Attach');
  await pressButton(/^File/);
  await advanceTime(500);
}

async function sendFiles(...fileNames) {
  await attachFiles(...fileNames);
  await pressButton('Send');
}

/** The next upload reports `sentBytes` and then stalls until it is aborted. */
function stallNextUpload(sentBytes) {
  services.fileStorage.upload.mockImplementationOnce((_key, { signal, onProgress }) => {
    onProgress(sentBytes);
    return new Promise((_, reject) => signal.addEventListener('abort', reject));
  });
}

function refuseNextUpload(message) {
  const response = { status: 422, body: JSON.stringify({ message }) };
  services.fileStorage.upload.mockResolvedValueOnce(response);
}

describe('sending', () => {
  beforeEach(() => openConversation());

  test('a file queued offline is uploaded and sent after a restart', async () => {
    act(() => services.connectivity.setHasNetwork(false));
    await sendFiles('Plan.pdf');
    screen.unmount();

    services.connectivity.setHasNetwork(true);
    await openConversation({ services });

    const [mediaId] = server.listRequests(SEND_ROUTE)[0].body.mediaIds;
    expect(services.fileStorage.upload.mock.calls[0][1].url).toContain(mediaId);
  });

  test('a sent file is deleted from the phone', async () => {
    await sendFiles('Plan.pdf');

    expect(await services.fileStorage.listKeys()).toEqual([]);
  });

  test('an upload shows its progress', async () => {
    stallNextUpload(450);

    await sendFiles('Plan.pdf');

    expect(screen.getByText('Uploading 45%')).toBeVisible();
  });

  test('an upload without progress times out and starts again', async () => {
    stallNextUpload(450);
    await sendFiles('Plan.pdf');

    await advanceTime(NO_PROGRESS_TIMEOUT_MS + 2000);

    expect(services.fileStorage.upload).toHaveBeenCalledTimes(2);
  });

  test('a canceled upload sends no message', async () => {
    stallNextUpload(450);
    await sendFiles('Plan.pdf');

    await pressButton('Cancel upload');

    expect(screen.getByText('Failed. You canceled the upload.')).toBeVisible();
    expect(server.listRequests(SEND_ROUTE)).toEqual([]);
  });

  test('a file that the server already has is not uploaded again', async () => {
    server.on('GET /media/:id', ({ params }) => params);

    await sendFiles('Plan.pdf');

    expect(services.fileStorage.upload).not.toHaveBeenCalled();
    expect(server.listRequests(SEND_ROUTE)).toHaveLength(1);
  });

  test('deleting a refused message deletes its file', async () => {
    refuseNextUpload('This file is damaged.');
    await sendFiles('Plan.pdf');

    fireEvent(screen.getByRole('button', { name: /^Open Plan/ }), 'longPress');
    await pressButton('Delete');
    await advanceTime(500);

    expect(await services.fileStorage.listKeys()).toEqual([]);
  });

  test('signing out deletes attached files', async () => {
    await attachFiles('Plan.pdf');

    act(() => router.navigate('/more'));
    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    expect(await services.fileStorage.listKeys()).toEqual([]);
  });

  test('a file above the limit is refused and the others are kept', async () => {
    services.fileStorage.sizesByUri.set('Scan.pdf', 25_000_001);

    await attachFiles('Scan.pdf', 'Plan.pdf');

    expect(screen.getByText('Scan.pdf is larger than the 25 MB limit.')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /^Remove / })).toHaveLength(1);
  });

  test('a message takes at most ten attachments', async () => {
    await attachFiles(...Array.from({ length: 11 }, (_, index) => `Page ${index}.pdf`));

    expect(screen.getAllByRole('button', { name: /^Remove / })).toHaveLength(10);
  });

  test('Send is disabled while a video is being compressed', async () => {
    services.mediaPicker.recordVideo.mockResolvedValueOnce([{ uri: 'a.mp4', fileName: 'a.mp4' }]);
    services.compressVideo.mockReturnValueOnce(new Promise(() => {}));
    await typeText('Message', 'Here is the walkthrough');

    await pressButton('Attach');
    await pressButton(/^Record video/);
    await advanceTime(500);

    expect(screen.getByText('Preparing attachment…')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a denied camera leads to Settings', async () => {
    services.capturePermissions.request.mockResolvedValue(false);
    await pressButton('Attach');
    await pressButton(/^Record video/);

    await pressButton('Open settings');
    await advanceTime(500);

    expect(services.capturePermissions.openSettings).toHaveBeenCalled();
    expect(services.mediaPicker.recordVideo).not.toHaveBeenCalled();
  });
});
