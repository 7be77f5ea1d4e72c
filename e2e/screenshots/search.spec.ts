import { expect, getButton, getText, longPress, test } from '../support/fixtures';
import { captureScreen, openSeededApp } from './capture';

test('search', async ({ page, context }) => {
  await openSeededApp(page, '/search');
  const searchField = page.getByRole('searchbox', { name: 'Search everything' });
  await expect(searchField).toBeVisible();
  await captureScreen(page, 'search-start');

  await searchField.fill('margaret');
  await expect(page.getByRole('heading', { name: 'Messages' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'search');

  await searchField.fill('zeppelin');
  await expect(getText(page, /^No results/)).toBeVisible();
  await captureScreen(page, 'search-no-results');

  await context.setOffline(true);
  await searchField.fill('rollover');
  await expect(getText(page, 'Not saved on this phone')).toBeVisible();
  await captureScreen(page, 'search-offline');
});

for (const [filter, text, name] of [
  ['Messages', 'rollover', 'search-conversation'],
  ['Transcripts', 'Roth', 'search-transcript'],
]) {
  test(`a search result from ${filter}`, async ({ page }) => {
    await openSeededApp(page, `/search?text=${text}`);
    await page.getByRole('radio', { name: filter }).click();
    await getButton(page, new RegExp(text)).first().click();
    await expect(page.getByTestId('highlight')).toBeInViewport();
    await captureScreen(page, name);
  });
}

test('selection and bulk send', async ({ page }) => {
  await openSeededApp(page);
  await longPress(getText(page, 'Margaret Okafor'));
  await getButton(page, 'Select').click();
  for (const name of ['Daniel Reyes', 'Walter Hughes'])
    await page.getByRole('checkbox', { name }).first().click();
  await captureScreen(page, 'inbox-selection');

  await getButton(page, 'Send template').click();
  await getButton(page, /^Check-in/).click();
  await expect(getText(page, 'Skipped · 1')).toBeVisible();
  await captureScreen(page, 'bulk-send');

  await getButton(page, /^Recipients/).click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'bulk-send-recipients');
});
