import { callSimulator, createFirm, sendClientText } from '../support/api';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { connectCrm } from '../support/summaries';
import { captureScreen, captureSheet, LONG_NAME, openSeededApp } from './capture';

async function openAndCapture(page, buttonName, expectedText, screenshotName) {
  await getButton(page, buttonName).click();
  await expect(getText(page, expectedText)).toBeVisible();
  await captureScreen(page, screenshotName);
}

test('admin settings', async ({ page }) => {
  await openSeededApp(page, '/admin');
  await expect(getText(page, 'Harbor Point Wealth')).toBeVisible();
  await captureScreen(page, 'admin');
  await openAndCapture(page, /^Team templates/, 'Annual review', 'admin-templates');
  await getButton(page, 'Back').click();
  await getButton(page, /^Default region/).click();
  await captureSheet(page, 'admin-region');
  await openAndCapture(page, /^Archiver/, 'Last success', 'admin-archiver');
  await openAndCapture(page, /^Connection/, 'SMTP server', 'admin-archiver-connection');
  await openAndCapture(
    page,
    'Send a test',
    'The archiver accepted a test',
    'admin-archiver-test-passed',
  );
  await callSimulator('PUT', '/archiver', { isRefusing: true });
  await openAndCapture(page, 'Send a test', 'The test failed', 'admin-archiver-test-failed');
  await getButton(page, 'Back').click();
  await getButton(page, 'Disconnect archiver').click();
  await captureSheet(page, 'admin-archiver-disconnect');
});

test('CRM', async ({ page, advisor }) => {
  await openApp(page, advisor, '/admin/crm');
  await expect(getText(page, 'Not connected')).toBeVisible();
  await captureScreen(page, 'admin-crm-empty');

  const settings = await connectCrm(advisor);
  const failure = {
    isSyncing: false,
    lastError: 'The CRM didn’t respond.',
    pendingNoteCount: 2,
    failedNoteCount: 1,
  };
  await page.route(`${process.env.E2E_API_URL}/admin/crm`, (route) =>
    route.fulfill({ json: { connection: { ...settings.connection, ...failure } } }),
  );
  await page.reload();
  await expect(getText(page, 'Not syncing')).toBeVisible();
  await captureScreen(page, 'admin-crm-failing');
  await getButton(page, 'Disconnect CRM').click();
  await captureSheet(page, 'admin-crm-disconnect');
});

test('admin settings for a member', async ({ page }) => {
  await openSeededApp(page, '/admin', 'jordan@example.com');
  await expect(getText(page, 'For admins only')).toBeVisible();
  await captureScreen(page, 'admin-refused');
});

test('members', async ({ page }) => {
  const names = ['Alex Morgan', 'Jordan Park', 'Sam Rivera', 'Sofia Alvarez'];
  const [admin, successor, formerMember, member] = await createFirm(names);
  await sendClientText(successor, 'Hello');
  await member.callApi('PATCH', '/me', { name: LONG_NAME });
  await admin.callApi('POST', `/admin/members/${formerMember.id}/deactivate`, {
    successorId: successor.id,
  });
  await openApp(page, admin, '/admin/members');
  await expect(getText(page, 'Deactivated')).toBeVisible();
  await captureScreen(page, 'admin-members');
  await openAndCapture(page, /^Sam Rivera/, 'Reactivate', 'admin-member-deactivated');
  await getButton(page, 'Back').click();
  await openAndCapture(page, /^Jordan Park/, 'Forwarded numbers', 'admin-member');
  await getButton(page, 'Deactivate').click();
  await captureSheet(page, 'admin-member-successor');
  await getButton(page, 'Deactivate').click();
  await page.getByRole('radio', { name: /^Alex Morgan/ }).click();
  await expect(getButton(page, 'Deactivate and reassign')).toBeVisible();
  await captureSheet(page, 'admin-member-deactivate');
  await getButton(page, /Remove$/).click();
  await captureSheet(page, 'admin-member-stop-forwarding');
  await getButton(page, 'Back').click();
  await openAndCapture(page, /^Alex Morgan/, 'Changing it signs you out.', 'admin-member-self');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add member').click();
  await openAndCapture(page, 'Add to team', 'Enter a name.', 'admin-member-new');
});

test('no archiver', async ({ page }) => {
  const [admin] = await createFirm(['Alex Morgan'], { isArchiverConnected: false });
  await openApp(page, admin, '/admin/archive');
  await expect(getText(page, 'No archiver connected')).toBeVisible();
  await captureScreen(page, 'admin-archiver-empty');
});

test('alerts', async ({ page, advisor }) => {
  await page.addInitScript(() =>
    localStorage.setItem('ledgerline-dev.pushScript', '{"permission":"denied"}'),
  );
  await callSimulator('PUT', '/archiver', { isRefusing: true });
  await sendClientText(advisor, 'Can we move our review to Friday?');
  await callSimulator('PUT', '/clock', { time: new Date(Date.now() + 61 * 60_000) });
  await openApp(page, advisor);
  await expect(getButton(page, 'Check the archiver')).toBeVisible();
  await captureScreen(page, 'inbox-alerts');
  await openAndCapture(page, 'Check the archiver', 'Retry', 'admin-archiver-failing');
  await openApp(page, advisor, '/more');
  await expect(getText(page, '1 not archived')).toBeVisible();
  await captureScreen(page, 'more-alert');
  await openAndCapture(page, /^Admin Settings/, 'Failing', 'admin-alert');
});
