import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildErrorResponse, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp, typeText } from '@/testing/renderApp';
import { buildCall, FakeCallRoutes } from '@/testing/testCalls';

const DRAFT_TEXT = 'Margaret plans to retire in June.';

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
  server.on('GET /calls/:id/transcript', () => ({ status: 'ready', segments: [] }));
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

test('an approved summary is not offered to the archive again', async () => {
  const delivered = { status: 'delivered' };
  summary.status = 'shared';
  summary.destinations = buildDestinations({ crm: delivered, archive: delivered });
  await openCall();

  await pressButton('Share elsewhere');

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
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
