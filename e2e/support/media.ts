import { expect, getButton } from './fixtures';

async function waitForDraft(page) {
  await expect(getButton(page, /^Remove /).last()).toBeVisible();
  await expect(page.getByText('Preparing attachment…')).toBeHidden();
}

export async function chooseFile(page, menuItem, file) {
  await getButton(page, 'Attach').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, new RegExp(`^${menuItem}`)).click();
  await (await chooser).setFiles(file);
}

export async function attachFile(page, menuItem, file) {
  await chooseFile(page, menuItem, file);
  await waitForDraft(page);
}

export async function startAudioRecording(page) {
  await getButton(page, 'Record audio').click();
  await expect(page.getByRole('timer')).toHaveText(/0:(0[3-9]|[1-5]\d)/);
}

export async function recordAudio(page) {
  await startAudioRecording(page);
  await getButton(page, 'Stop and review').click();
  await waitForDraft(page);
}

export async function recordVideo(page) {
  await getButton(page, 'Attach').click();
  await getButton(page, /^Record video/).click();
  await page.waitForFunction(() => document.querySelector('dialog video')?.currentTime > 2);
  await getButton(page, 'Use video').click();
  await waitForDraft(page);
}
