import { CLIENT_PHONE, sendClientText } from '../support/api';
import { chooseCsvFile, createContact } from '../support/contacts';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { captureScreen, captureSheet, LONG_NAME, openSeededApp } from './capture';
import { disableLongTimers } from './timers';

test('contacts', async ({ page }) => {
  await openSeededApp(page, '/contacts');
  await expect(getText(page, 'Daniel Reyes')).toBeVisible();
  await captureScreen(page, 'contacts');

  await page.getByRole('searchbox').fill('Margaret');
  await getText(page, 'Margaret Okafor').click();
  await expect(getText(page, 'Conversations')).toBeVisible();
  await captureScreen(page, 'contact');

  await getButton(page, 'Mark opted out').click();
  await captureSheet(page, 'contact-opt-out');

  await getButton(page, 'Edit contact').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'contact-edit');
});

test('first contact', async ({ page, advisor }) => {
  await openApp(page, advisor, '/contacts');
  await expect(getText(page, 'No contacts yet')).toBeVisible();
  await captureScreen(page, 'contacts-empty');

  await page.getByRole('searchbox').fill('Nora Quinn');
  await expect(getButton(page, 'Add a contact')).toBeVisible();
  await captureScreen(page, 'contacts-no-results');

  await getButton(page, 'Add a contact').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'contact-new');
});

test('consent of a contact with a long name', async ({ page, advisor }) => {
  const { id } = await createContact(advisor, { name: LONG_NAME, phone: CLIENT_PHONE });
  await advisor.callApi('POST', `/contacts/${id}/opt-out`);
  await openApp(page, advisor, `/contacts/${id}`);
  await expect(getText(page, 'Consent history')).toBeVisible();
  await captureScreen(page, 'contact-opted-out');

  await getButton(page, 'Opt back in').click();
  await captureSheet(page, 'contact-opt-in');

  await getButton(page, 'Block contact').click();
  await captureSheet(page, 'contact-block');
});

test('contact who texted STOP', async ({ page, advisor }) => {
  const { id } = await createContact(advisor, { name: 'Walter Hughes', phone: CLIENT_PHONE });
  await sendClientText(advisor, 'STOP');
  await openApp(page, advisor, `/contacts/${id}`);
  await getText(page, 'Opted out by text message').scrollIntoViewIfNeeded();
  await captureScreen(page, 'contact-stopped');
});

test('no blocked contacts', async ({ page, advisor }) => {
  await openApp(page, advisor, '/contacts/blocked');
  await expect(getText(page, 'No blocked contacts')).toBeVisible();
  await captureScreen(page, 'contacts-blocked-empty');
});

test('blocked contacts', async ({ page }) => {
  await openSeededApp(page, '/contacts/blocked');
  await expect(getText(page, 'Apex Lead Services')).toBeVisible();
  await captureScreen(page, 'contacts-blocked');

  await getText(page, 'Apex Lead Services').click();
  await expect(getButton(page, 'Close')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'contacts-blocked-menu');

  await getButton(page, 'View contact').click();
  await getText(page, 'Blocked by you').scrollIntoViewIfNeeded();
  await captureScreen(page, 'contact-blocked');
});

test('contact import', async ({ page, advisor }) => {
  await openApp(page, advisor, '/contacts/imports/new');
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await captureScreen(page, 'contact-import');

  await chooseCsvFile(page, [
    'First Name,Last Name,Mobile Phone,DOB,Do Not Text',
    'Tom,Becker,(914) 555-0121,3/7/1968,',
    'Linda,Becker,(914) 555-0121,9/3/1970,',
    'Priya,Nair,917.555.0163,1/9/1983,',
    'Walter,Hughes,2035550187,8/5/1952,Yes',
    'Ruth,Feldman,555-0193,4/2/1949,',
  ]);
  await expect(getText(page, 'Choose how to read dates.')).toBeVisible();
  await captureScreen(page, 'contact-import-preview');

  await getButton(page, /^Birthday/).click();
  await captureSheet(page, 'contact-import-column');

  await page.getByRole('radio', { name: /March 7/ }).click();
  await getButton(page, 'Import 3 contacts').click();
  await expect(getText(page, '3 contacts added')).toBeVisible();
  await expect(getText(page, 'Ruth Feldman')).toBeVisible();
  await captureScreen(page, 'contact-import-errors');

  await page.getByRole('radio', { name: 'New · 3' }).click();
  await expect(getText(page, 'Priya Nair')).toBeVisible();
  await captureScreen(page, 'contact-import-result');
});

test('contact import that is refused, then uploading', async ({ page, advisor }) => {
  await openApp(page, advisor, '/contacts/imports/new');
  await chooseCsvFile(page, ['']);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'contact-import-refused');

  await page.route('**/contact-imports?*', () => {});
  await disableLongTimers(page);
  await chooseCsvFile(page, ['Name,Mobile', 'Tom Becker,914 555 0121']);
  await expect(page.getByRole('progressbar', { name: 'Upload' })).toBeVisible();
  await captureScreen(page, 'contact-import-uploading');
});

test('contact import in progress', async ({ page, advisor }) => {
  const json = {
    status: 'importing',
    fileName: 'clients.csv',
    rowCount: 5000,
    processedCount: 2000,
  };
  await page.route('**/contact-imports/*', (route) => route.fulfill({ json }));
  await openApp(page, advisor, `/contacts/imports/${crypto.randomUUID()}`);
  await expect(getText(page, 'Importing…')).toBeVisible();
  await captureScreen(page, 'contact-import-progress');
});
