import { screen } from '@testing-library/react-native';

import { FakeServer } from '@/testing/FakeServer';
import { pressButton, renderApp } from '@/testing/renderApp';
import { buildCall, FakeCallRoutes } from '@/testing/testCalls';

const SEGMENTS = [
  { speaker: 'advisor', speakerName: 'You', startMs: 8000, text: 'How is June?' },
  { speaker: 'remote', speakerName: 'Margaret', startMs: 14_000, text: 'Ready, I think.' },
];

async function openCall(segments = SEGMENTS) {
  const server = new FakeServer();
  const call = buildCall({ recordingStatus: 'ready' });
  new FakeCallRoutes(server).call = call;
  server.on('GET /calls/:id/recording', () => ({ url: 'url', durationMs: 20_000, waveform: [1] }));
  server.on('GET /calls/:id/summary', () => ({ summary: null }));
  server.on('GET /calls/:id/transcript', () => ({ status: 'ready', segments }));
  await renderApp(server, { path: `/calls/${call.id}` });
}

beforeEach(() => {
  jest.requireMock('expo-audio').createAudioPlayer.mockReturnValue({
    addListener: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  });
});

test('tapping a line seeks the recording', async () => {
  await openCall();

  await pressButton(/Ready, I think/);

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 14 });
});

test('a tapped line is marked as current', async () => {
  await openCall();

  await pressButton(/Ready, I think/);

  expect(screen.getByRole('button', { name: /^Margaret, current line/ })).toBeOnTheScreen();
});

test('“Show more” reaches the end of a long transcript', async () => {
  await openCall([...Array(60).fill(SEGMENTS[0]), SEGMENTS[1]]);

  await pressButton('Show more');

  expect(screen.getByText('Ready, I think.')).toBeOnTheScreen();
});
