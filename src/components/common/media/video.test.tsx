import { screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { useState } from 'react';

import { buildConversation, buildMessage } from '@/testing/factories';
import { FakeServer } from '@/testing/FakeServer';
import { pressButton, renderApp } from '@/testing/renderApp';

const VIDEO = { id: 'media-1', kind: 'video', durationMs: 9000 };

test('Retry plays a video that failed to load', async () => {
  const server = new FakeServer();
  const conversation = buildConversation();
  server.conversations = [conversation];
  server.messages = [buildMessage(conversation, { attachments: [VIDEO] })];
  server.on('POST /media/:id/links', () => ({ url: 'video.mp4' }));
  const [failedPlayer, readyPlayer] = ['error', 'readyToPlay'].map((status) => ({
    status,
    addListener: () => ({ remove: jest.fn() }),
    play: jest.fn(),
  }));
  const createPlayer = jest.fn(() => readyPlayer).mockReturnValueOnce(failedPlayer);
  useVideoPlayer.mockImplementation(function useMockPlayer() {
    return useState(createPlayer)[0];
  });
  await renderApp(server, { path: `/conversations/${conversation.id}` });
  await pressButton(/^Play video/);

  await pressButton('Retry');

  expect(readyPlayer.play).toHaveBeenCalled();
  expect(screen.queryByText('Couldn’t play this video.')).toBeNull();
});
