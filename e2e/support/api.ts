import { addMinutes } from 'date-fns/addMinutes';
import { randomUUID } from 'node:crypto';

export const CLIENT_PHONE = '+12125550134';
export const CLIENT_LABEL = '(212) 555-0134';

export async function callApi(method, path, body?, token?) {
  const response = await fetch(process.env.E2E_API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path}: status=${response.status} ${text}`);
  return text ? JSON.parse(text) : undefined;
}

export function callSimulator(method, path, body?) {
  return callApi(method, `/dev${path}`, body);
}

/** Returns the user, with a `token` and `callApi(method, path, body)` on their behalf. */
export async function signInMember(email) {
  const { token, user } = await callSimulator('POST', '/sessions', { email });
  return { ...user, token, callApi: (method, path, body?) => callApi(method, path, body, token) };
}

/** Creates an empty firm and returns its signed-in members. The first one is the admin. */
export async function createFirm(memberNames, options = {}) {
  const accounts = await callSimulator('POST', '/firms', { memberNames, ...options });
  return Promise.all(accounts.map(({ email }) => signInMember(email)));
}

export function startConversation(member, phones = [CLIENT_PHONE]) {
  return member.callApi('POST', '/conversations', { id: randomUUID(), phones });
}

export function sendClientText(member, body, from = CLIENT_PHONE) {
  return callSimulator('POST', '/inbound-texts', { from, to: member.businessNumber, body });
}

/** Returns the bodies that the carrier received from `member`, oldest first. */
export async function listCarrierTexts(member) {
  const texts = await callSimulator('GET', '/outbound-texts');
  return texts.filter(({ from }) => from === member.businessNumber).map(({ body }) => body);
}

export async function advanceClock(minuteCount) {
  const time = addMinutes(await callSimulator('GET', '/clock'), minuteCount);
  await callSimulator('PUT', '/clock', { time });
}
