import { createFirm } from '../support/api';
import { connectCall } from '../support/calls';
import { expect, getButton, openApp, test } from '../support/fixtures';

test('the transfer list shows an away teammate as Away and not selectable', async ({ page }) => {
  const [advisor, teammate] = await createFirm(['Alex Morgan', 'Sam Rivera', 'Jordan Park']);
  await teammate.callApi('PATCH', '/me', { chosenPresence: 'away' });
  await openApp(page, advisor, '/dialer');
  await connectCall(page, advisor);

  await getButton(page, 'Transfer').click();

  await expect(getButton(page, /Sam Rivera/)).toContainText('Away');
  await expect(getButton(page, /Sam Rivera/)).toBeDisabled();
  await expect(getButton(page, /Jordan Park/)).toContainText('Available');
  await expect(getButton(page, /Jordan Park/)).toBeEnabled();
});
