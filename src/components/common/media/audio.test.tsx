import { fireEvent, screen } from '@testing-library/react-native';
import { createAudioPlayer, useAudioRecorder } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { buildConversation, buildMessage } from '@/testing/factories';
import { FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

function openConversation(attachments = []) {
  const server = new FakeServer();
  const conversation = buildConversation();
  server.conversations = [conversation];
  server.messages = [buildMessage(conversation, { attachments })];
  server.on('POST /media/:id/links', ({ params }) => ({ url: params.id }));
  return renderApp(server, { path: `/conversations/${conversation.id}` });
}

describe('recording', () => {
  async function startRecording(durationMillis) {
    useAudioRecorder.mockReturnValue({
      uri: 'recording.m4a',
      prepareToRecordAsync: jest.fn(),
      record: jest.fn(),
      stop: jest.fn(),
      getStatus: () => ({ canRecord: true, isRecording: true, durationMillis }),
    });
    await openConversation();
    await pressButton('Record audio');
    await advanceTime(1000);
  }

  test('stops at five minutes and is kept for review', async () => {
    await startRecording(300_000);

    expect(screen.getByRole('button', { name: 'Remove Audio message.m4a' })).toBeVisible();
  });

  test('keeps the screen on', async () => {
    await startRecording(3000);

    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });
});

describe('playback', () => {
  beforeEach(async () => {
    createAudioPlayer.mockImplementation(() => ({
      addListener: jest.fn(),
      pause: jest.fn(),
      remove: jest.fn(),
      release: jest.fn(),
    }));
    const buildAudio = (id) => ({ id, kind: 'audio', durationMs: 9000, waveform: [] });
    await openConversation(['1', '2'].map(buildAudio));
    fireEvent.press((await screen.findAllByRole('button', { name: 'Play' }))[0]);
    await advanceTime(100);
  });

  test('of one message pauses the other', async () => {
    await pressButton('Play');

    expect(createAudioPlayer.mock.results[0].value.pause).toHaveBeenCalled();
  });

  test('keeps the screen on until it is paused', async () => {
    const [tag] = activateKeepAwakeAsync.mock.lastCall;

    await pressButton('Pause');

    expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
  });
});
