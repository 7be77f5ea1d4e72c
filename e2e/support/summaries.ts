import { randomUUID } from 'node:crypto';

import { callSimulator, CLIENT_PHONE } from './api';
import { createContact } from './contacts';
import { expect } from './fixtures';

export const CRM_URL = 'https://crm.example.com/ledgerline';
export const DRAFT_TEXT = 'Margaret plans to retire in June';

export function connectCrm(admin) {
  return admin.callApi('PUT', '/admin/crm', { url: CRM_URL, apiKey: 'test-key' });
}

/** Makes and ends a recorded call with Margaret Okafor, and returns its id. */
export async function makeRecordedCall(member) {
  await createContact(member, { name: 'Margaret Okafor', phone: CLIENT_PHONE });
  const callId = randomUUID();
  await member.callApi('POST', '/calls', { id: callId, phone: CLIENT_PHONE, offerSdp: 'v=0' });
  await callSimulator('POST', '/calls/client-answers', { callId });
  await member.callApi('PUT', `/calls/${callId}/record`, { isOn: true });
  for (const [side, text] of [
    ['remote', 'I plan to retire in June on six thousand a month.'],
    ['advisor', 'I will send a conversion estimate by Friday.'],
  ])
    await callSimulator('POST', '/calls/speech', { callId, side, text });
  await callSimulator('POST', '/calls/client-hangs-up', { callId });
  return callId;
}

export async function fetchSummary(member, callId) {
  return (await member.callApi('GET', `/calls/${callId}/summary`)).summary;
}

export function waitForSummaryStatus(member, callId, status) {
  return expect.poll(async () => (await fetchSummary(member, callId))?.status).toBe(status);
}

/** Returns the bodies of the notes that `member` wrote. */
export async function listCrmNotes(member) {
  const notes = await callSimulator('GET', '/crm/notes');
  return notes.filter(({ authorEmail }) => authorEmail === member.email).map(({ body }) => body);
}
