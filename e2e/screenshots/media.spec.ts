import { startConversation } from '../support/api';
import {
  expect,
  getButton,
  getText,
  openApp,
  openNewConversation,
  test,
} from '../support/fixtures';
import { attachFile, chooseFile, recordVideo, startAudioRecording } from '../support/media';
import { captureScreen, captureSheet, openSeededApp, openSeededConversation } from './capture';
import { disableLongTimers } from './timers';

const STATEMENT = {
  name: 'Q4 statement.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4'.padEnd(184_000)),
};

function waitForPlayback(page) {
  return page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
}

async function playVideo(page) {
  await getButton(page, /^Play video/).click();
  await waitForPlayback(page);
}

async function failVideoPlayback(page) {
  await page.locator('video').evaluate((video) => (video.src = 'data:video/mp4,'));
  await expect(getText(page, 'Couldn’t play this video.')).toBeVisible();
}

test('recording and sending attachments', async ({ page, context, advisor }) => {
  await context.grantPermissions(['microphone', 'camera']);
  const conversation = await startConversation(advisor);
  await openApp(page, advisor, `/conversations/${conversation.id}`);
  await startAudioRecording(page);
  await captureScreen(page, 'media-recording');

  await getButton(page, 'Stop and review').click();
  await recordVideo(page);
  await expect(getButton(page, /^Play video/)).toBeVisible();
  await attachFile(page, 'File', STATEMENT);
  await expect(getText(page, STATEMENT.name)).toBeVisible();
  await captureScreen(page, 'media-review');

  await getButton(page, 'Send').click();
  await expect(getText(page, 'Delivered')).toBeVisible();
  await captureScreen(page, 'media-sent');

  await page.getByRole('slider').click();
  await expect(getButton(page, 'Speed 1×')).toBeVisible();
  await captureScreen(page, 'media-audio-started');
});

test('photo viewer and denied camera', async ({ page }) => {
  await openSeededApp(page);
  await page.getByPlaceholder(/^Search/).fill('balcony');
  await getText(page, 'Helen Brandt').click();
  await getButton(page, 'View photo').click();
  await expect(page.getByRole('dialog').getByAltText('Photo').last()).toBeVisible();
  await captureScreen(page, 'media-viewer');

  await getButton(page, 'Close').click();
  await getButton(page, 'Attach').click();
  await getButton(page, /^Record video/).click();
  await expect(getButton(page, 'Not now')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'media-camera-denied');
});

test('denied microphone', async ({ page, advisor }) => {
  await openNewConversation(page, advisor);
  await getButton(page, 'Record audio').click();
  await captureSheet(page, 'media-microphone-denied');
});

test('upload in progress, then canceled', async ({ page, advisor }) => {
  await page.route('**/media?*', () => {});
  await openNewConversation(page, advisor);
  await attachFile(page, 'File', STATEMENT);
  await disableLongTimers(page);
  await getButton(page, 'Send').click();
  await expect(getText(page, /^Uploading/)).toBeVisible();
  await captureScreen(page, 'media-uploading');

  await getButton(page, 'Cancel upload').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'media-upload-canceled');
});

test('photo that cannot be loaded', async ({ page }) => {
  await page.route('**/media/*/links', (route) => route.abort());
  await openSeededConversation(page, 'Helen Brandt');
  await getButton(page, 'View photo').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'media-viewer-error');
});

test('attachment that is being prepared', async ({ page, advisor }) => {
  await openNewConversation(page, advisor);
  await attachFile(page, 'File', STATEMENT);
  // The browser's file storage then never finishes saving the next file.
  await page.evaluate(() => (Cache.prototype.put = () => new Promise(() => {})));
  await chooseFile(page, 'File', STATEMENT);
  await expect(getText(page, 'Preparing attachment…')).toBeVisible();
  await captureScreen(page, 'media-preparing');
});

test('video in the viewer and in a message', async ({ page, context, advisor }) => {
  await context.grantPermissions(['microphone', 'camera']);
  await openNewConversation(page, advisor);
  await recordVideo(page);
  await playVideo(page);
  await captureScreen(page, 'media-video-viewer');

  await failVideoPlayback(page);
  await captureScreen(page, 'media-video-viewer-error');

  await getButton(page, 'Close').click();
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Delivered')).toBeVisible();
  await playVideo(page);
  await failVideoPlayback(page);
  await captureScreen(page, 'media-video-error');

  await getButton(page, 'Retry').click();
  await waitForPlayback(page);
});
