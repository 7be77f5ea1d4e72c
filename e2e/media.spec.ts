import path from 'node:path';

import { createFirm } from './support/api';
import { expect, getButton, getText, openApp, openNewConversation, test } from './support/fixtures';
import { attachFile, recordAudio, recordVideo } from './support/media';

test.describe('with the microphone and camera allowed', () => {
  test.use({ permissions: ['microphone', 'camera'] });

  test('audio recorded offline is sent on reconnect and plays', async ({
    page,
    context,
    advisor,
  }) => {
    await openNewConversation(page, advisor);
    await expect(getButton(page, 'Record audio')).toBeVisible();
    await context.setOffline(true);
    await recordAudio(page);
    await getButton(page, 'Send').click();
    await expect(getText(page, 'Queued')).toBeVisible();

    await context.setOffline(false);
    await expect(getText(page, 'Delivered')).toBeVisible();
    // Records every position, because the slider returns to zero when playback ends.
    const positions = await page.getByRole('slider').evaluateHandle((slider) => {
      const values = [];
      const observer = new MutationObserver(() => values.push(Number(slider.ariaValueNow)));
      observer.observe(slider, { attributeFilter: ['aria-valuenow'] });
      return values;
    });
    await getButton(page, 'Play').click();

    await expect.poll(() => positions.evaluate((values) => Math.max(...values))).toBeGreaterThan(0);
  });

  test('a recorded video is sent and plays inline', async ({ page, advisor }) => {
    await openNewConversation(page, advisor);
    await recordVideo(page);
    await getButton(page, 'Send').click();
    await expect(getText(page, 'Delivered')).toBeVisible();

    await getButton(page, /^Play video/).click();

    await expect
      .poll(() =>
        page.locator('video').evaluate((video) => video.played.length && video.played.end(0)),
      )
      .toBeGreaterThan(0.5);
  });
});

test('a denied microphone offers settings', async ({ page, advisor }) => {
  await openNewConversation(page, advisor);

  await getButton(page, 'Record audio').click();

  await expect(getText(page, 'Microphone access is off')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('a file attached before a restart is sent and opens', async ({ page, advisor }) => {
  await openNewConversation(page, advisor);
  const file = { name: 'José’s 401(k).csv', mimeType: 'text/csv', buffer: Buffer.from('a,b') };
  await attachFile(page, 'File', file);
  await page.reload();
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Delivered')).toBeVisible();

  const download = page.waitForEvent('download');
  await getButton(page, /^Open José/).click();

  expect((await download).suggestedFilename()).toBe(file.name);
});

test('a photo in a team chat opens in the teammate’s viewer', async ({ page, browser }) => {
  const [alex, jordan] = await createFirm(['Alex Morgan', 'Jordan Park']);
  const request = { id: crypto.randomUUID(), type: 'dm', memberIds: [jordan.id] };
  const chat = await alex.callApi('POST', '/chats', request);
  const jordanPage = await browser.newPage();
  await openApp(page, alex, `/chats/${chat.id}`);
  await openApp(jordanPage, jordan, `/chats/${chat.id}`);
  await attachFile(page, 'Photos', path.join(__dirname, '../assets/icon.png'));
  await getButton(page, 'Send').click();

  await getButton(jordanPage, 'View photo').click();

  const photo = jordanPage.getByRole('dialog').getByAltText('Photo').last();
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBe(1024);
  await jordanPage.close();
});
