import { buildCall, buildCallLeg } from '@/testing/testCalls';

import { formatTimer } from './active/callStatus';
import { cleanDialedNumber, formatDialedNumber } from './dialer/dialedNumbers';
import { getCallResult } from './labels';

test.each([
  ['911', '911'],
  ['2125', '(212) 5'],
  ['2125550134', '(212) 555-0134'],
  ['12125550134', '1 (212) 555-0134'],
  ['+442079460958', '+44 20 7946 0958'],
  ['*672125', '*672125'],
])('dialing %s shows %s', (dialedNumber, expected) => {
  expect(formatDialedNumber(dialedNumber)).toBe(expected);
});

test.each([
  ['Tel: +1 (212) 555-0134', '+12125550134'],
  ['212+555', '212555'],
])('pasting %s dials %s', (text, expected) => {
  expect(cleanDialedNumber(text)).toBe(expected);
});

test.each([
  [0, '00:00'],
  [252, '04:12'],
  [3852, '1:04:12'],
])('the timer shows %d seconds as %s', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});

test.each([
  ['Outgoing, 12 min', {}],
  ['Incoming, 41 sec', { isIncoming: true, endedAt: '2027-01-13T14:00:46Z' }],
  ['Teammate, 1 hr 5 min', { direction: 'internal', endedAt: '2027-01-13T15:05:05Z' }],
  ['Outgoing, busy', { answeredAt: null, endReason: 'busy' }],
  ['Missed', { isMissed: true }],
  ['Declined', { isMissed: true, ownLeg: buildCallLeg({ endReason: 'declined' }) }],
  ['In progress', { endedAt: null }],
])('the history describes a call as %s', (expected, overrides) => {
  expect(getCallResult(buildCall(overrides)).label).toBe(expected);
});
