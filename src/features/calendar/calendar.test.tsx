import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { RefreshControl } from 'react-native';

import { buildPage, FakeServer } from '@/testing/FakeServer';
import { pressButton, renderApp } from '@/testing/renderApp';

function buildConnectionResponse(errorMessage) {
  const now = new Date();
  return {
    connection: {
      host: 'calendar.example.com',
      syncedAt: now.toISOString(),
      knownPeriod: { start: addDays(now, -90).toISOString(), end: addDays(now, 365).toISOString() },
      errorMessage,
      skippedEventCount: 0,
    },
  };
}

async function renderCalendarWithFailingFeed() {
  const server = new FakeServer();
  let errorMessage = null;
  server.on('GET /calendar/connection', () => buildConnectionResponse(errorMessage));
  server.on('GET /calendar/events', () => buildPage([]));
  server.on('POST /calendar/connection/refresh', () => {
    errorMessage = 'The calendar service couldn’t be reached.';
    return buildConnectionResponse(errorMessage);
  });
  await renderApp(server, { path: '/calendar' });
  await screen.findByLabelText(/^Current time/);
}

test('pulling down syncs the feed and shows the result', async () => {
  await renderCalendarWithFailingFeed();

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Sync failed')).toBeOnTheScreen();
});

test('the sync button syncs the feed and shows the result', async () => {
  await renderCalendarWithFailingFeed();

  await pressButton('Sync calendar');

  expect(await screen.findByText('Sync failed')).toBeOnTheScreen();
});
