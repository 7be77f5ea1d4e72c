import { callSimulator } from '../support/api';
import { CELL_PHONE, connectCall, listEngineLegs, verifyCellNumber } from '../support/calls';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';

test('Move to cell rings the cell, and its answer ends the app leg', async ({ page, advisor }) => {
  await verifyCellNumber(advisor);
  await openApp(page, advisor, '/dialer');
  const callId = await connectCall(page, advisor);

  await getButton(page, 'Move to cell').click();
  await expect(getText(page, 'Ringing your cell…')).toBeVisible();
  await expect
    .poll(() => listEngineLegs(callId))
    .toContainEqual(expect.objectContaining({ dialedNumber: CELL_PHONE, isConnected: false }));
  await callSimulator('POST', '/calls/cell-answers', { callId });

  await expect(getButton(page, 'End call')).toBeHidden();
  expect((await listEngineLegs(callId)).map(({ kind }) => kind)).toEqual(['phone', 'phone']);
  expect(await advisor.callApi('GET', `/calls/${callId}`)).toMatchObject({
    state: 'active',
    movedToCell: true,
  });
});
