import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { Root } from '@/features/app/Root';
import { startSession, useSessionStore } from '@/sync/session';

import { createTestServices } from './testServices';

const routes = getMockContext('./app');

/** Starts the real app against `server`. Passing an earlier run's `services` restarts that app. */
export async function renderApp(
  server,
  { path = '/', isSignedIn = true, services = createTestServices(server) } = {},
) {
  globalThis.fetch = server.fetch;
  if (isSignedIn)
    await startSession(services.secureStorage, { token: 'token', userId: server.user.id });
  useSessionStore.setState(useSessionStore.getInitialState());
  render(<Root services={services} routes={routes} initialPath={path} />);
  await advanceTime(100);
  // Screens can mount as late as the end of that step, and only then send their requests.
  await advanceTime(100);
  return services;
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control, and lets the sheet animations and requests that it starts finish. */
export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(500);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
