import { callSimulator, CLIENT_LABEL, createFirm, startConversation } from './support/api';
import {
  answerCall,
  CELL_PHONE,
  connectCall,
  readCellCode,
  ringMember,
  waitForRecordingMode,
} from './support/calls';
import { expect, getButton, getText, openApp, test } from './support/fixtures';

test('an answered call can be left, returned to and ended', async ({ page, advisor }) => {
  const conversation = await startConversation(advisor);
  await openApp(page, advisor, `/conversations/${conversation.id}`);
  await ringMember(advisor);

  await answerCall(page);
  await expect(getButton(page, 'Hold')).toBeEnabled();
  await getButton(page, 'Minimize call').click();
  await getButton(page, `Return to call with ${CLIENT_LABEL}`).click();
  await getButton(page, 'End call').click();

  await expect(getButton(page, /^Call: Incoming/)).toBeVisible();
});

test('a warm transfer hands the client to a teammate', async ({ page, browser }) => {
  const [advisor, teammate] = await createFirm(['Alex Morgan', 'Jordan Park']);
  const teammatePage = await browser.newPage();
  await openApp(teammatePage, teammate);
  await openApp(page, advisor, '/dialer');
  const callId = await connectCall(page, advisor);

  await getButton(page, 'Transfer').click();
  await getButton(page, /Jordan Park/).click();
  await getButton(page, /Warm transfer/).click();
  await expect(getText(teammatePage, 'Transfer from Alex Morgan')).toBeVisible();
  await answerCall(teammatePage);
  await getButton(page, 'Complete transfer').click();

  await expect(getButton(page, 'End call')).toBeHidden();
  await expect(getButton(teammatePage, 'Hold')).toBeEnabled();
  await callSimulator('POST', '/calls/client-hangs-up', { callId });
  await teammatePage.close();
});

test('a texted code verifies the cell number', async ({ page, advisor }) => {
  await openApp(page, advisor, '/settings/cell-number');

  await page.getByRole('textbox', { name: 'Cell number' }).fill('917 555 0199');
  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Send a new code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await readCellCode(advisor));

  await expect(getText(page, 'Verified')).toBeVisible();
  expect((await advisor.callApi('GET', '/me')).cellNumber).toBe(CELL_PHONE);
});

test('a recorded call plays in Call detail', async ({ page, advisor }) => {
  await openApp(page, advisor, '/dialer');
  const callId = await connectCall(page, advisor);
  await getButton(page, 'Record').click();
  await getButton(page, 'Start recording').click();
  await expect(getText(page, 'Recording')).toBeVisible();
  await waitForRecordingMode(callId, 'announced');
  const text =
    'I would like to move ten thousand dollars to my Roth IRA before the end of the year.';
  await callSimulator('POST', '/calls/speech', { callId, text });
  await callSimulator('POST', '/calls/client-hangs-up', { callId });

  await openApp(page, advisor, `/calls/${callId}`);
  // Observed, not polled, because the position returns to 0 when the short recording ends.
  await page.getByRole('slider').evaluate((slider) => {
    const markAdvanced = () => (slider.dataset.hasAdvanced = 'true');
    new MutationObserver(markAdvanced).observe(slider, { attributeFilter: ['aria-valuenow'] });
  });
  await getButton(page, 'Play').click();

  await expect(page.getByRole('slider')).toHaveAttribute('data-has-advanced', 'true');
});
