import type { CallResponse } from '@/api/generated';
import { formatPlaybackTime } from '@/components/common/media/format';

import type { CurrentCall } from '../session/currentCall';

/** Returns the call's state in words, or undefined while the two parties simply talk. */
export function getStatusText(current: CurrentCall): string | undefined {
  const { phase, call, notice, outcome } = current;
  if (phase === 'ended') return outcome?.title;
  if (phase === 'incoming') return getIncomingText(call);
  if (phase === 'connecting') return 'Connecting…';
  if (phase === 'reconnecting') return 'Reconnecting…';
  if (phase === 'disconnected') return 'Call interrupted';
  if (notice && !hasPendingHandoff(current)) return notice;
  if (call?.state === 'ringing') return 'Ringing…';
  if (call?.isHeldByOtherParty) return 'You’re on hold';
  if (call?.state === 'on_hold' || call?.state === 'transferring') return 'On hold';
  return undefined;
}

/** Returns whether this device has the call's audio, or is connecting it. */
export function hasJoinedCall({ phase }: CurrentCall): boolean {
  return phase === 'connecting' || phase === 'connected' || phase === 'reconnecting';
}

/** Returns whether the server accepts hold, record, digits, transfer and Move to cell. */
export function canChangeCall({ phase, call }: CurrentCall): boolean {
  return phase !== 'connecting' && (call?.state === 'active' || call?.state === 'on_hold');
}

/** Returns whether a transfer or a move to the cell is in progress. */
export function hasPendingHandoff({ call }: CurrentCall): boolean {
  if (call?.cellLeg?.status === 'ringing') return true;
  return call?.transfer ? call.transfer.status !== 'ended' : false;
}

/** "04:12" or "1:04:12" */
export function formatTimer(totalSeconds: number): string {
  return formatPlaybackTime(totalSeconds * 1000).padStart(5, '0');
}

function getIncomingText(call: CallResponse | null): string {
  if (call?.transfer?.status === 'ringing') return `Transfer from ${call.transfer.fromName}`;
  if (call?.transfer) return `${call.transfer.toName} didn’t take the transfer`;
  return call?.direction === 'internal' ? 'Teammate calling' : 'Incoming call';
}
