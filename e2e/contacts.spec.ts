import { CLIENT_LABEL, sendClientText } from './support/api';
import { chooseCsvFile, createContact } from './support/contacts';
import { expect, getButton, getText, openApp, test } from './support/fixtures';

const ROW_COUNT = 5000;
/** Far below what rendering every row would mount. */
const MAX_MOUNTED_ROW_COUNT = 200;

test('an unknown sender is named from the conversation', async ({ page, advisor }) => {
  await sendClientText(advisor, 'Hello');
  await openApp(page, advisor);
  await getText(page, CLIENT_LABEL).click();
  await getButton(page, 'Contact details').click();
  await getButton(page, 'Edit contact').click();

  await page.getByLabel('Full name').fill('Margaret Okafor');
  await getButton(page, /^Birthday/).click();
  await page.getByLabel('Birthday, date').fill('1961-06-14');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'June 14, 1961')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Margaret Okafor' })).toBeVisible();
});

test('unblocking returns the conversation to the Inbox', async ({ page, advisor }) => {
  await sendClientText(advisor, 'Hello');
  const [conversation] = (await advisor.callApi('GET', '/conversations')).items;
  await advisor.callApi('POST', `/conversations/${conversation.id}/stop-block-delete`);
  await openApp(page, advisor, '/contacts/blocked');

  await getText(page, CLIENT_LABEL).click();
  await getButton(page, /^Unblock/).click();

  await expect(getText(page, 'No blocked contacts')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Hello')).toBeVisible();
});

test('the list keeps its scroll position beneath another screen', async ({ page, advisor }) => {
  for (let index = 10; index < 50; index += 1)
    await createContact(advisor, { name: `Client ${index}`, phone: `+121255501${index}` });
  await openApp(page, advisor, '/contacts');
  await getText(page, 'Client 10').hover();
  await page.mouse.wheel(0, 5000);

  await getText(page, 'Client 49').click();
  await getButton(page, 'Edit contact').click();
  await page.getByLabel('Full name').fill('Client 50');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit contact')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Client 50/)).toBeInViewport();
});

test('offline, a search finds a cached contact', async ({ page, context, advisor }) => {
  await createContact(advisor, { name: 'José Marín', phone: '+12125550141' });
  await createContact(advisor, { name: 'Priya Nair', phone: '+12125550142' });
  await openApp(page, advisor, '/contacts');
  await expect(getText(page, 'Priya Nair')).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('searchbox').filter({ visible: true }).fill('jose');

  await expect(getText(page, 'Priya Nair')).toBeHidden();
  await expect(getText(page, 'José Marín')).toBeVisible();
});

test('a 5,000-row file is previewed and imported', async ({ page, advisor }) => {
  const rows = Array.from({ length: ROW_COUNT }, (_, index) => {
    const phone = `${201 + Math.floor(index / 100)}55501${String(index % 100).padStart(2, '0')}`;
    return `Client${index};Example;${phone};3/7/58`;
  });
  await openApp(page, advisor, '/contacts');
  await getButton(page, 'Import a file').click();

  await chooseCsvFile(page, ['FirstName;LastName;Cell;DOB', ...rows, 'Ruth;Feldman;555-0193;']);
  await page.getByRole('radio', { name: /March 7/ }).click();
  await getButton(page, 'Import 5,000 contacts').click();

  await expect(getText(page, '5,000 contacts added')).toBeVisible({ timeout: 60_000 });
  await expect(getText(page, '“555-0193” isn’t a complete phone number.')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getText(page, '5,000 contacts')).toBeVisible();
  await expect(getText(page, 'Client0 Example')).toBeVisible();
  expect(await getText(page, /^Client\d+ Example$/).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
