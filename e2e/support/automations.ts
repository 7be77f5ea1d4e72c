import { TZDate } from '@date-fns/tz';
import { nextWednesday } from 'date-fns/nextWednesday';
import { set } from 'date-fns/set';
import { randomUUID } from 'node:crypto';

import { callSimulator } from './api';

/** A workday in the test firms' timezone, soon enough that sessions are still valid. */
export const TEST_DAY = nextWednesday(TZDate.tz('America/New_York'));

export function setTestDayTime(hours, minutes = 0) {
  const time = set(TEST_DAY, { hours, minutes, seconds: 0 }).toISOString();
  return callSimulator('PUT', '/clock', { time });
}

export function createTemplate(member, name, body) {
  return member.callApi('POST', '/templates', { id: randomUUID(), scope: 'personal', name, body });
}
