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

/** Describes the transfer or move to the cell that has failed since `previous`, if there is one. */
export function describeFailedHandoff(previous: CallResponse, call: CallResponse): string | null {
  if (hasFailed(call.cellLeg) && !hasFailed(previous.cellLeg)) return 'Your cell didn’t answer';
  if (call.transfer && hasFailed(call.transfer) && !hasFailed(previous.transfer))
    return `${call.transfer.toName} didn’t take the call`;
  return null;
}

/** A leg that was hung up is one that the user canceled, which needs no explanation. */
function hasFailed(leg: CallResponse['cellLeg' | 'transfer']): boolean {
  return leg?.status === 'ended' && leg.endReason !== 'hung_up';
}
