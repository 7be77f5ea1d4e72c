import { callApi, callSimulator } from './support/api';
import { expect, getButton, getText, openApp, test } from './support/fixtures';

test('an advisor signs in with the emailed code and reaches the Inbox', async ({
  page,
  advisor,
}) => {
  await openApp(page, null);
  await page.getByLabel('Work email').fill(advisor.email);
  await getButton(page, 'Email me a code').click();
  await expect(getText(page, 'Check your email')).toBeVisible();

  const [email] = await callSimulator('GET', `/emails?to=${advisor.email}`);
  await page.getByLabel('Six-digit code').fill(email.text.match(/\d{6}/)[0]);

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a revoked session returns to Sign in', async ({ page, advisor }) => {
  await openApp(page, advisor);
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();

  await advisor.callApi('POST', '/auth/sign-out');

  await expect(page.getByLabel('Work email')).toBeVisible();
});

test('the open simulator shows the code that was just sent', async ({ page, advisor }) => {
  await page.goto(`${process.env.E2E_API_URL}/dev/`);

  await callApi('POST', '/auth/request-code', { email: advisor.email });

  const [email] = await callSimulator('GET', `/emails?to=${advisor.email}`);
  await expect(page.getByRole('status')).toHaveText(email.text.match(/\d{6}/)[0]);
});
