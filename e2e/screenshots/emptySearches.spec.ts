import { expect, getButton, test } from '../support/fixtures';
import { captureScreen, openSeededApp } from './capture';

const SEARCHES = [
  { name: 'recipients', path: '/conversations/new' },
  { name: 'teammates', path: '/chats/new-message' },
  { name: 'channels', path: '/chats/channels' },
  { name: 'timezones', path: '/settings/profile', sheetButton: /^Time zone/ },
  { name: 'clients', path: '/admin/exports/new', sheetButton: /^Client/ },
];

for (const { name, path, sheetButton } of SEARCHES) {
  test(`search of ${name} without a match`, async ({ page }) => {
    await openSeededApp(page, path);
    if (sheetButton) await getButton(page, sheetButton).click();
    const container = sheetButton ? page.getByRole('dialog') : page;
    await container.getByRole('searchbox').or(container.getByRole('textbox')).fill('zeppelin');
    await expect(page.getByText(/^No (client )?match/)).toBeVisible();
    await captureScreen(page, `no-matching-${name}`);
  });
}
