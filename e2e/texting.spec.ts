import { callSimulator, CLIENT_LABEL, listCarrierTexts, sendClientText } from './support/api';
import {
  expect,
  getButton,
  getText,
  openApp,
  openNewConversation,
  sendMessage,
  test,
} from './support/fixtures';

test('a text to a typed number is delivered and archived', async ({ page, advisor }) => {
  await openApp(page, advisor);
  await getButton(page, 'New conversation').click();
  await page.getByRole('searchbox', { name: 'Name or number' }).fill('212.555.0134');
  await getButton(page, `Text ${CLIENT_LABEL}`).click();

  await sendMessage(page, 'Hello from Ledgerline 😀');

  await expect(getText(page, 'Delivered')).toBeVisible();
  await expect(getText(page, 'Archived')).toBeVisible();
  expect(await listCarrierTexts(advisor)).toEqual(['Hello from Ledgerline 😀']);
});

test('a reply appears live', async ({ page, advisor }) => {
  await openNewConversation(page, advisor);
  await expect(getText(page, 'No messages yet')).toBeVisible();

  await sendClientText(advisor, 'Thursday works');

  await expect(getText(page, 'Thursday works')).toBeVisible();
});

test('Retry delivers a text that the carrier rejected', async ({ page, advisor }) => {
  await callSimulator('PUT', '/carrier', { mode: 'reject' });
  await openNewConversation(page, advisor);
  await sendMessage(page, 'Hello');
  await expect(getText(page, 'Failed')).toBeVisible();

  await callSimulator('PUT', '/carrier', { mode: 'deliver' });
  await getButton(page, 'Retry').click();

  await expect(getText(page, 'Delivered')).toBeVisible();
});

test('scrolling up loads the whole history', async ({ page, advisor }) => {
  for (let index = 0; index < 120; index += 1) await sendClientText(advisor, `Message ${index}`);
  await openNewConversation(page, advisor);
  await expect(getText(page, 'Message 119')).toBeInViewport();

  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getText(page, 'Message 0')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
});
