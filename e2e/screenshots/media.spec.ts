import { startConversation } from '../support/api';
import {
  expect,
  getButton,
  getText,
  openApp,
  openNewConversation,
  test,
} from '../support/fixtures';
import { attachFile, recordVideo, startAudioRecording } from '../support/media';
import { captureScreen, captureSheet, openSeededApp, openSeededConversation } from './capture';
import { disableLongTimers } from './timers';

const STATEMENT = {
  name: 'Q4 statement.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4'.padEnd(184_000)),
};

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
