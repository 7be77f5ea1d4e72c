import { addMinutes } from 'date-fns/addMinutes';

import { callSimulator, createFirm, sendClientText, signInMember } from './support/api';
import { expect, getButton, getText, openApp, sendMessage, test } from './support/fixtures';

async function listArchivedBodies(journalAddress) {
  const records = await callSimulator('GET', '/archived-records');
  return records.filter((each) => each.journalAddress === journalAddress).map(({ body }) => body);
}

test('an admin takes an empty firm to its first archived text', async ({ page, browser }) => {
  const [admin] = await createFirm(['Dana Whitfield'], { isArchiverConnected: false });
  await openApp(page, admin, '/more');
  await getButton(page, 'Admin Settings').click();

  await getButton(page, /^Members/).click();
  await getButton(page, 'Add member').click();
  await page.getByLabel('Name').fill('Omar Haddad');
  await page.getByLabel('Work email').fill('omar.haddad@example.com');
  await page.getByLabel('Business number').fill('(332) 555-0177');
  await getButton(page, 'Add to team').click();
  await expect(getText(page, 'Omar Haddad')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, /^Archiver/).click();
  await getButton(page, 'Connect archiver').click();
  await page.getByLabel('Journaling address').fill('elm@archive.example.com');
  await page.getByLabel('Sender address').fill('ledgerline@example.com');
  await page.getByLabel('SMTP server').fill('journal.example.com');
  await getButton(page, 'Send a test').click();
  await expect(getText(page, 'The archiver accepted a test')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Connected')).toBeVisible();

  const member = await signInMember('omar.haddad@example.com');
  await sendClientText(member, 'Are you my new advisor?');
  const memberPage = await browser.newPage();
  await openApp(memberPage, member);
  await getText(memberPage, 'Are you my new advisor?').click();
  await sendMessage(memberPage, 'Yes, welcome.');

  await expect.poll(() => listArchivedBodies('elm@archive.example.com')).toContain('Yes, welcome.');
  await memberPage.close();
});

test('an archiver that refuses for over an hour raises the alert until it recovers', async ({
  page,
  advisor,
}) => {
  await callSimulator('PUT', '/archiver', { isRefusing: true });
  await sendClientText(advisor, 'Sent during the outage');
  await callSimulator('PUT', '/clock', { time: addMinutes(new Date(), 61), isFrozen: true });
  await openApp(page, advisor);
  await expect(getText(page, '1 record not archived')).toBeVisible();
  await getButton(page, 'Check the archiver').click();
  await expect(getText(page, 'The last delivery failed')).toBeVisible();

  await callSimulator('PUT', '/archiver', {});
  // Past the longest delay between two attempts.
  await callSimulator('PUT', '/clock', { time: addMinutes(new Date(), 80) });

  await expect(getText(page, 'Connected')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await expect(getText(page, '1 record not archived')).toBeHidden();
  expect(await listArchivedBodies('journal@example.com')).toContain('Sent during the outage');
});

test('deactivation signs the member out and moves their clients', async ({ page, browser }) => {
  const [admin, member] = await createFirm(['Dana Whitfield', 'Omar Haddad']);
  await sendClientText(member, 'Who handles my account?');
  const memberPage = await browser.newPage();
  await openApp(memberPage, member);
  await expect(getText(memberPage, 'Who handles my account?')).toBeVisible();
  await openApp(page, admin, `/admin/members/${member.id}`);

  await getButton(page, 'Deactivate').click();
  await page.getByRole('radio', { name: /Dana Whitfield/ }).click();
  await getButton(page, 'Deactivate and reassign').click();

  await expect(memberPage.getByLabel('Work email')).toBeVisible();
  await expect(getText(page, 'Who handles my account?')).toBeVisible();
  await memberPage.close();
});

test('an advisor signs in through the firm’s identity provider', async ({ page, advisor }) => {
  await openApp(page, null);
  const popupEvent = page.waitForEvent('popup');
  await getButton(page, 'Sign in with SSO').click();
  const providerPage = await popupEvent;

  await providerPage.getByLabel('Email').fill(advisor.email);
  await providerPage.getByLabel('Email').press('Enter', { noWaitAfter: true });

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});
