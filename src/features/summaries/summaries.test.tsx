import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildErrorResponse, buildPage, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp, typeText } from '@/testing/renderApp';
import { buildCall, FakeCallRoutes } from '@/testing/testCalls';

const DRAFT_TEXT = 'Margaret plans to retire in June.';
const SEGMENTS = [
  { speaker: 'advisor', speakerName: 'You', startMs: 8000, text: 'How is June?' },
  { speaker: 'remote', speakerName: 'Margaret', startMs: 14_000, text: 'Ready, I think.' },
];

let server;
let call;
let summary;

function buildDestinations(changesByDestination = {}) {
  return ['crm', 'archive', 'conversation'].map((destination) => ({
    destination,
    status: null,
    unavailableReason: null,
    ...changesByDestination[destination],
  }));
}

function changeSummary(changes) {
  summary = { ...summary, ...changes, version: summary.version + 1 };
  server.publish({ type: 'summary.updated', summaryId: summary.id, callId: call.id });
  return summary;
}

function openCall() {
  return renderApp(server, { path: `/calls/${call.id}` });
}

function listBodies(route) {
  return server.listRequests(route).map(({ body }) => body);
}

beforeEach(() => {
  server = new FakeServer();
  call = buildCall({ recordingStatus: 'ready', summaryBadge: 'draft' });
  new FakeCallRoutes(server).call = call;
  summary = {
    id: 'summary-1',
    callId: call.id,
    status: 'draft',
    body: DRAFT_TEXT,
    destinations: buildDestinations(),
    version: 1,
  };
  server.on('GET /calls/:id/recording', () => ({ url: 'url', durationMs: 20_000, waveform: [1] }));
  server.on('GET /calls/:id/summary', () => ({ summary }));
  server.on('GET /calls/:id/transcript', () => ({ status: 'ready', segments: SEGMENTS }));
  server.on('POST /summaries/:id/approve', () => changeSummary({ status: 'approved' }));
});

test('two taps approve the shown text for the CRM only', async () => {
  await openCall();

  await pressButton('Approve & Share');
  await pressButton('Share to CRM');

  expect(listBodies('POST /summaries/:id/approve')).toEqual([
    { body: DRAFT_TEXT, destinations: ['crm'] },
  ]);
});

test('an edit from another device while the sheet is open is not approved unseen', async () => {
  await openCall();
  await pressButton('Approve & Share');

  changeSummary({ body: 'Changed elsewhere.' });
  await advanceTime(100);
  await pressButton('Share to CRM');

  expect(listBodies('POST /summaries/:id/approve')[0].body).toBe(DRAFT_TEXT);
});

test('an opted-out client cannot be chosen, and the reason is shown', async () => {
  const conversation = { unavailableReason: 'Contact opted out.' };
  summary.destinations = buildDestinations({ conversation });
  await openCall();

  await pressButton('Approve & Share');

  expect(screen.getByRole('checkbox', { name: /Contact opted out/ })).toBeDisabled();
});

test('a failed save keeps the edited text', async () => {
  server.on('PATCH /summaries/:id', () => buildErrorResponse(503, 'Try again.'));
  await openCall();
  await pressButton('Edit');
  await typeText('Summary', 'Retires in July.');

  await pressButton('Save draft');

  expect(screen.getByText('Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Retires in July.');
});

test('Discard asks first, then removes the text', async () => {
  server.on('POST /summaries/:id/discard', () => changeSummary({ status: 'discarded', body: '' }));
  await openCall();

  await pressButton('Discard');
  await pressButton('Discard summary');

  expect(await screen.findByText('Discarded')).toBeOnTheScreen();
  expect(screen.queryByText(DRAFT_TEXT)).toBeNull();
});

test('the phone stores the call but not the text of its draft', async () => {
  await openCall();
  await screen.findByText(DRAFT_TEXT);

  await advanceTime(10_000);

  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain(call.id);
  expect(stored).not.toContain(DRAFT_TEXT);
});

test('Retry on a failed summary shows the draft once it is ready', async () => {
  summary = { ...summary, status: 'failed', body: '' };
  server.on('POST /summaries/:id/retry', () => changeSummary({ status: 'generating' }));
  await openCall();

  await pressButton('Retry');
  changeSummary({ status: 'draft', body: DRAFT_TEXT });

  expect(await screen.findByText(DRAFT_TEXT)).toBeOnTheScreen();
});

test('tapping a transcript line seeks the recording and marks the line', async () => {
  const player = {
    addListener: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.requireMock('expo-audio').createAudioPlayer.mockReturnValue(player);
  await openCall();

  await pressButton(/Ready, I think/);

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 14 });
  expect(screen.getByRole('button', { name: /^Margaret, current line/ })).toBeOnTheScreen();
});

describe('a receptionist message', () => {
  const message = {
    id: 'message-1',
    callId: 'call-2',
    status: 'ready',
    callerName: 'Helen Brandt',
    callerNumber: '+12125550134',
    callbackNumber: '+12125550174',
    reason: 'Closing on Friday.',
    urgency: 'high',
    handled: false,
    receivedAt: '2027-01-13T13:52:00Z',
    version: 1,
  };

  beforeEach(() => server.on('GET /receptionist-messages', () => buildPage([message])));

  test('is called back on the number that the caller gave', async () => {
    jest
      .requireMock('expo-audio')
      .requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
    await renderApp(server, { path: '/calls' });

    await pressButton('Call back');

    expect(listBodies('POST /calls')[0].phone).toBe(message.callbackNumber);
  });

  test('leaves the top of Calls once it is handled', async () => {
    const handledMessage = { ...message, handled: true, version: 2 };
    server.on('PUT /receptionist-messages/:id/handled', () => handledMessage);
    await renderApp(server, { path: '/calls' });

    await pressButton('Mark handled');

    expect(screen.queryByText(message.reason)).toBeNull();
  });
});
