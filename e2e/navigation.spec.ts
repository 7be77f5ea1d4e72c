import { sendClientText } from './support/api';
import { expect, getButton, getText, longPress, openApp, test } from './support/fixtures';

test('tapping the open tab scrolls its list to the top', async ({ page, advisor }) => {
  for (let index = 10; index < 30; index += 1)
    await sendClientText(advisor, `Text ${index}`, `+121255501${index}`);
  await openApp(page, advisor);
  await getText(page, 'Text 29').hover();
  await page.mouse.wheel(0, 5000);
  await expect(getText(page, 'Text 10')).toBeInViewport();

  await page.getByRole('tab', { name: /^Inbox/ }).click();

  await expect(getText(page, 'Text 29')).toBeInViewport();
});

test('a tap above a sheet closes it', async ({ page, advisor }) => {
  await sendClientText(advisor, 'Hello');
  await openApp(page, advisor);
  await longPress(getText(page, 'Hello'));
  await getButton(page, 'Close').hover();

  await page.mouse.click(200, 300);

  await expect(page.getByRole('dialog')).toBeHidden();
});
