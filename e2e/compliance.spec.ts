import { execFileSync } from 'node:child_process';

import {
  callSimulator,
  CLIENT_PHONE,
  createFirm,
  sendClientText,
  startConversation,
} from './support/api';
import { allowMicrophone, freezeClock } from './support/calls';
import { createContact } from './support/contacts';
import { expect, getButton, getText, openApp, test } from './support/fixtures';

const CLIENT = { name: 'Margaret Okafor', phone: CLIENT_PHONE };

async function openWireRequest(page, advisor) {
  await createContact(advisor, CLIENT);
  await openApp(page, advisor, `/conversations/${(await startConversation(advisor)).id}`);
  await expect(getButton(page, 'Send')).toBeVisible();
  await sendClientText(advisor, 'Please wire $40,000 today');
  await expect(getText(page, 'Verify by phone')).toBeVisible();
}

test('a listed term is pointed out, flagged and escalated', async ({ page, browser }) => {
  const [admin, advisor] = await createFirm(['Sofia Alvarez', 'Jordan Park']);
  const advisorPage = await browser.newPage();
  await openApp(advisorPage, advisor, `/conversations/${(await startConversation(advisor)).id}`);
  await openApp(page, admin, '/admin/review');
  await getButton(page, 'Edit terms').click();
  await page.getByRole('textbox', { name: 'New term' }).fill('moonshot');
  await getButton(page, 'Add term').click();

  await advisorPage.getByRole('textbox', { name: 'Message', exact: true }).fill('Two moonshots');
  await expect(
    getText(advisorPage, 'Texts with “moonshot” go to compliance review.'),
  ).toBeVisible();
  await getButton(advisorPage, 'Send').click();
  await expect(getText(advisorPage, 'Delivered')).toBeVisible();
  await advisorPage.close();
  await openApp(page, admin, '/admin/review');
  await getText(page, 'Two moonshots').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Exaggerated claim');
  await getButton(page, 'Escalate').click();

  await expect(getText(page, 'Nothing to review')).toBeVisible();
  await page.getByRole('radio', { name: 'Escalated' }).click();
  await getText(page, 'Two moonshots').click();
  await expect(getText(page, 'Escalated by Sofia Alvarez')).toBeVisible();
});

test('a reviewer opens a flagged message’s photo, and the read is logged', async ({ page }) => {
  const [admin, advisor] = await createFirm(['Sofia Alvarez', 'Jordan Park']);
  const message = { from: CLIENT_PHONE, to: advisor.businessNumber, body: 'My complaint' };
  await callSimulator('POST', '/inbound-messages', { ...message, hasPhoto: true });
  await openApp(page, admin, '/admin/review');

  await getText(page, 'My complaint').click();

  const photo = getButton(page, 'View photo').locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await openApp(page, admin, '/admin/audit-log');
  await expect(page.getByText(/^Opened “Photo.jpg”/)).toBeVisible();
});

test('a completed call and a confirmation clear “Verify by phone”', async ({ page, advisor }) => {
  await openWireRequest(page, advisor);

  await freezeClock();
  await allowMicrophone(page);
  await getButton(page, 'Call to verify').click();
  await expect(getText(page, 'Ringing…')).toBeVisible();
  const { items } = await advisor.callApi('GET', '/calls/live');
  await callSimulator('POST', '/calls/client-answers', { callId: items[0].id });
  await expect(getButton(page, 'Hold')).toBeEnabled();
  await getButton(page, 'End call').click();

  await expect(getButton(page, /^Call: Outgoing/)).toBeVisible();
  await expect(getText(page, 'Did they confirm?')).toBeVisible();
  await getButton(page, 'Client confirmed').click();

  await expect(getText(page, 'Did they confirm?')).toBeHidden();
  await expect(getText(page, 'Verify by phone')).toBeHidden();
});

test('“Verify by phone” is dismissed only with a reason', async ({ page, advisor }) => {
  await openWireRequest(page, advisor);

  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Dismiss warning').click();
  await expect(getText(page, 'Say why no call is needed.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Confirmed in person');
  await getButton(page, 'Dismiss warning').click();

  await expect(getText(page, 'Verify by phone')).toBeHidden();
});

test('an export is saved, passes verification and is logged', async ({ page, advisor }, info) => {
  await createContact(advisor, CLIENT);
  await sendClientText(advisor, 'Hello');
  await openApp(page, advisor, '/admin/exports');
  await getButton(page, 'New export').click();
  await getButton(page, /^Client/).click();
  await page.getByRole('textbox', { name: 'Name or number' }).fill('okafor');
  await getButton(page, /Margaret Okafor/).click();
  await expect(getButton(page, /^Client.*Margaret Okafor/)).toBeVisible();
  await getButton(page, 'Create export').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Save or share').click();

  const cwd = info.outputPath('export');
  execFileSync('python3', ['-m', 'zipfile', '-e', await (await download).path(), cwd]);
  expect(execFileSync('sha256sum', ['-c', 'SHA256SUMS'], { cwd }).toString()).toMatch(/\.eml: OK/);
  await openApp(page, advisor, '/admin/audit-log');
  await expect(page.getByText(/^Downloaded an export of Margaret Okafor/)).toBeVisible();
});
