import { callSimulator, CLIENT_PHONE } from './api';
import { expect, getButton, getText } from './fixtures';

export const CELL_PHONE = '+19175550199';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const WHOLE_DAY = [
  { start: '00:00', end: '12:00' },
  { start: '12:00', end: '00:00' },
];

/** Stops the server's clock, so that no ring times out however slowly the test runs. */
export function freezeClock() {
  return callSimulator('PUT', '/clock', { isFrozen: true });
}

export function allowMicrophone(page) {
  return page.context().grantPermissions(['microphone']);
}

/** Calls `phone` from the dialer, which must be open, and returns the call's id once it rings. */
export async function dialNumber(page, member, phone = CLIENT_PHONE) {
  await freezeClock();
  await allowMicrophone(page);
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await getButton(page, 'Call').click();
  await expect(getText(page, 'Ringing…')).toBeVisible();
  const { items } = await member.callApi('GET', '/calls/live');
  return items[0].id;
}

/** Like `dialNumber`, and the client answers. */
export async function connectCall(page, member, phone = CLIENT_PHONE) {
  const callId = await dialNumber(page, member, phone);
  await callSimulator('POST', '/calls/client-answers', { callId });
  await expect(getButton(page, 'Hold')).toBeEnabled();
  return callId;
}

export async function answerCall(page) {
  await allowMicrophone(page);
  await getButton(page, 'Answer').click();
}

/** Rings `member` at any hour of the day, and returns the call's id. */
export async function ringMember(member, from = CLIENT_PHONE) {
  const businessHours = Object.fromEntries(WEEKDAYS.map((day) => [day, WHOLE_DAY]));
  await member.callApi('PATCH', '/me', { businessHours });
  await freezeClock();
  const to = member.businessNumber;
  return (await callSimulator('POST', '/inbound-calls', { from, to })).callId;
}

async function findEngineCall(callId) {
  const calls = await callSimulator('GET', '/calls');
  return calls.find((call) => call.callId === callId);
}

/** Returns the legs that the voice engine holds for the call. */
export async function listEngineLegs(callId) {
  return (await findEngineCall(callId))?.legs ?? [];
}

/** The engine learns of a change after the app does, and until then it drops simulated speech. */
export function waitForRecordingMode(callId, recordingMode) {
  return expect.poll(() => findEngineCall(callId)).toMatchObject({ recordingMode });
}

export async function readCellCode(member) {
  const texts = await callSimulator('GET', `/outbound-texts?to=${encodeURIComponent(CELL_PHONE)}`);
  return texts.findLast(({ from }) => from === member.businessNumber).body.match(/\d{6}/)[0];
}

export async function verifyCellNumber(member) {
  await member.callApi('POST', '/me/cell-number/request-code', { phone: CELL_PHONE });
  await member.callApi('POST', '/me/cell-number/verify', { code: await readCellCode(member) });
}
