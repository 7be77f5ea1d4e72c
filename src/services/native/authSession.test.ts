import { openAuthSessionAsync } from 'expo-web-browser';

import { openAuthSession } from './authSession';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const CALLBACK_URL = 'ledgerline://sign-in?code=abc';

test.each([
  [{ type: 'success', url: CALLBACK_URL }, CALLBACK_URL],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('the browser result %j resolves to %p', async (result, expectedUrl) => {
  openAuthSessionAsync.mockResolvedValue(result);

  const url = await openAuthSession('https://sso.example.com', 'ledgerline://sign-in');

  expect(url).toBe(expectedUrl);
});
