"""The periodic check that ends calls for which no event will come, and repairs lost plans."""

from datetime import timedelta

from sqlalchemy import select, update

from ledgerline.core.runtime import Runtime
from ledgerline.modules.calls import engine, state_machine
from ledgerline.modules.calls.changes import change_call
from ledgerline.modules.calls.models import Call, CallLeg
from ledgerline.providers.voice.events import EndReason
from ledgerline.providers.voice.protocol import RegionUnreachableError

# Janus keeps a session's calls for this long without the voice process.
ENGINE_OUTAGE_TIMEOUT = timedelta(seconds=60)


def check_open_calls(runtime: Runtime) -> None:
    with runtime.read() as transaction:
        statement = select(Call).where(Call.engine_checked_at.is_not(None))
        calls = transaction.session.scalars(statement).all()
    # One timeout for each region, and not for each of its calls, keeps the workers free.
    unreachable_regions: set[str] = set()
    for call in calls:
        if _list_deactivated_legs(call):
            _end_deactivated_legs(runtime, call)
        if call.region in unreachable_regions:
            _end_call_after_outage(runtime, call)
        elif error := engine.send_plan(runtime, engine.build_plan(call)):
            if isinstance(error, RegionUnreachableError):
                unreachable_regions.add(call.region)
            _end_call_after_outage(runtime, call)
        else:
            _record_check(runtime, call)


def _record_check(runtime: Runtime, call: Call) -> None:
    with runtime.begin() as transaction:
        checked_at = transaction.now if call.is_live else None
        transaction.session.execute(
            update(Call).where(Call.id == call.id).values(engine_checked_at=checked_at)
        )


def _end_call_after_outage(runtime: Runtime, call: Call) -> None:
    if not call.is_live:
        return
    with change_call(runtime, call.id, sends_plan=False) as (transaction, current_call):
        checked_at = current_call.engine_checked_at
        if checked_at and transaction.now - checked_at > ENGINE_OUTAGE_TIMEOUT:
            state_machine.end_call(transaction, current_call, EndReason.FAILED)


def _list_deactivated_legs(call: Call) -> list[CallLeg]:
    user_ids = [each.user_id for each in call.participants if not each.user.is_active]
    return [leg for leg in call.live_legs if leg.user_id in user_ids]


def _end_deactivated_legs(runtime: Runtime, call: Call) -> None:
    """Revoking a token does not stop audio that is already connected."""
    with change_call(runtime, call.id) as (transaction, current_call):
        for leg in _list_deactivated_legs(current_call):
            state_machine.end_leg(transaction, current_call, leg, EndReason.HUNG_UP)
