"""Creates legs and sets their deadlines. `state_machine` decides when."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from ledgerline.core.jobs import JobType, enqueue_job
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import User
from ledgerline.modules.calls.milestones import Milestone, report_milestone
from ledgerline.modules.calls.models import Call, CallLeg, CallParticipant, LegRole, LegStatus
from ledgerline.providers.voice.protocol import LegKind, Side

ADVISOR_RING_TIMEOUT = timedelta(seconds=20)
TEAMMATE_RING_TIMEOUT = timedelta(seconds=30)
PHONE_RING_TIMEOUT = timedelta(seconds=60)
CELL_TIMEOUT = timedelta(seconds=40)
ANSWER_TIMEOUT = timedelta(seconds=15)
RECONNECT_TIMEOUT = timedelta(seconds=30)
RECEPTIONIST_TIME_LIMIT = timedelta(minutes=3)
CALL_TIME_LIMIT = timedelta(hours=4)

EXPIRE_LEGS_JOB = JobType("calls.expire_legs")


def add_leg(
    transaction: Transaction,
    call: Call,
    kind: LegKind,
    side: Side,
    timeout: timedelta,
    *,
    role: LegRole = LegRole.PARTY,
    status: LegStatus = LegStatus.RINGING,
    user: User | None = None,
    leg_id: UUID | None = None,
    dialed_number: str | None = None,
) -> CallLeg:
    leg = CallLeg(
        id=leg_id or uuid4(),
        call_id=call.id,
        position=len(call.legs),
        kind=kind,
        side=side,
        role=role,
        user_id=user.id if user else None,
        dialed_number=dialed_number,
        is_muted=False,
    )
    set_status(transaction, leg, status, timeout)
    call.legs.append(leg)
    if user:
        add_participant(call, user)
    if kind is LegKind.APP and status is LegStatus.RINGING:
        report_milestone(transaction, Milestone.APP_RINGING, leg.id)
    return leg


def add_participant(call: Call, user: User) -> CallParticipant:
    participant = call.find_participant(user.id)
    if participant is None:
        participant = CallParticipant(user_id=user.id, user=user, started_at=call.started_at)
        call.participants.append(participant)
    return participant


def set_status(
    transaction: Transaction, leg: CallLeg, status: LegStatus, timeout: timedelta
) -> None:
    leg.status = status
    leg.expires_at = transaction.now + timeout
    enqueue_job(transaction, EXPIRE_LEGS_JOB, leg.call_id, run_at=leg.expires_at)


def list_live_legs(transaction: Transaction, user_id: UUID) -> list[CallLeg]:
    """Return the user's live legs in any call. Lock the user first, to act on the result."""
    live_statuses = [status for status in LegStatus if status is not LegStatus.ENDED]
    statement = select(CallLeg).where(CallLeg.user_id == user_id, CallLeg.status.in_(live_statuses))
    return list(transaction.session.scalars(statement))
