import type { CallResponse, EndReason } from '@/api/generated';

import type { CallOutcome } from './currentCall';

export const CALL_ENDED: CallOutcome = { title: 'Call ended' };

export const CONNECTION_LOST: CallOutcome = {
  title: 'Call dropped',
  description: 'The connection was lost.',
  isFailure: true,
};

const OUTCOMES: Partial<Record<EndReason, CallOutcome>> = {
  busy: { title: 'Line busy', isFailure: true },
  declined: { title: 'Call declined', isFailure: true },
  no_answer: { title: 'No answer', isFailure: true },
  connection_lost: CONNECTION_LOST,
  failed: { title: 'Call failed', description: 'The call couldn’t go through.', isFailure: true },
  time_limit: { ...CALL_ENDED, description: 'It reached the time limit.', isFailure: true },
};

/** Returns why the user's app is no longer on `call`, or null if it still is. */
export function findOutcome({ ownLeg, transferredToName }: CallResponse): CallOutcome | null {
  if (ownLeg?.kind === 'phone') return { title: 'Moved to your cell' };
  if (ownLeg && ownLeg.status !== 'ended') return null;
  if (ownLeg?.endReason === 'transferred') return { title: `Transferred to ${transferredToName}` };
  return (ownLeg?.endReason && OUTCOMES[ownLeg.endReason]) ?? CALL_ENDED;
}
