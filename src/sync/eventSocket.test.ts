import { FakeServer } from '@/testing/FakeServer';

import { EventSocket } from './eventSocket';

async function connectSocket(server) {
  const callbacks = {
    onEvent: jest.fn(),
    onReset: jest.fn(),
    onConnectionChange: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const open = (query) => server.openSocket(`wss://api.example.com/events${query}`);
  new EventSocket({ open, ...callbacks }, null).connect();
  await jest.advanceTimersByTimeAsync(0);
  return callbacks;
}

test('60 events missed while disconnected are each applied once', async () => {
  const server = new FakeServer();
  const { onEvent } = await connectSocket(server);
  const events = Array.from({ length: 60 }, (_, index) => ({ index }));

  server.sockets[0].close();
  events.forEach((event) => server.publish(event));
  await jest.advanceTimersByTimeAsync(1000);

  expect(onEvent.mock.calls.flat()).toEqual(events);
});

test('a silent connection is replaced', async () => {
  const server = new FakeServer();
  await connectSocket(server);

  await jest.advanceTimersByTimeAsync(46_000);

  expect(server.sockets.map(({ isOpen }) => isOpen)).toEqual([false, true]);
});

test('reconnecting backs off while the server is unreachable', async () => {
  const server = Object.assign(new FakeServer(), { isReachable: false });
  await connectSocket(server);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.sockets.length).toBeGreaterThan(5);
  expect(server.sockets.length).toBeLessThan(12);
});

test('a revoked session is reported instead of reconnecting', async () => {
  const server = new FakeServer();
  const { onUnauthorized } = await connectSocket(server);

  server.sockets[0].close(4401);

  expect(onUnauthorized).toHaveBeenCalled();
});
