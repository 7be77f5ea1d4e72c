import { CLIENT_LABEL, sendClientText } from '../support/api';
import { expect, getButton, getText, openApp, swipeLeft, test } from '../support/fixtures';

test('Stop+Block+Delete removes the conversation, and a new text creates none', async ({
  page,
  advisor,
}) => {
  await sendClientText(advisor, 'Hello');
  await openApp(page, advisor);

  await swipeLeft(page, getButton(page, /555-0134/));
  await getButton(page, 'Stop, block and delete').click();
  await getButton(page.getByRole('dialog'), 'Stop, block and delete').click();
  await expect(getText(page, 'No conversations yet — start one with +')).toBeVisible();

  await sendClientText(advisor, 'Are you there?');
  // Events arrive in order, so this later text shows that the first was processed.
  await sendClientText(advisor, 'From someone else', '+16465550119');
  await expect(getText(page, 'From someone else')).toBeVisible();
  await expect(getText(page, CLIENT_LABEL)).toBeHidden();
});
