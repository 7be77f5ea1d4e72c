from datetime import datetime

from fastapi import APIRouter
from pydantic import AwareDatetime

from dev.fakes.clock import AdjustableClock
from dev.simulator.dependencies import CurrentStore
from ledgerline.core.schemas import ApiModel

router = APIRouter(tags=["Clock"])


class SetClockRequest(ApiModel):
    time: AwareDatetime | None = None
    is_frozen: bool = False


@router.get("/clock")
def get_server_time(store: CurrentStore) -> datetime:
    return AdjustableClock(store).get_time()


@router.put("/clock")
def set_server_time(store: CurrentStore, request: SetClockRequest) -> datetime:
    """Jump to a time such as 2027-03-15T20:00:00-04:00. Leave it empty for the real time."""
    clock = AdjustableClock(store)
    if request.is_frozen:
        clock.freeze_time(request.time or clock.get_time())
    else:
        clock.set_time(request.time)
    return clock.get_time()
