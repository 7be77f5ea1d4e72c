import { startConversation } from '../support/api';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { attachFile, recordVideo, startAudioRecording } from '../support/media';
import { captureScreen, openSeededApp } from './capture';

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
