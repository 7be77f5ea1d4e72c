"""Describes calls to the voice engine, and chooses its region."""

from collections.abc import Mapping
from urllib.parse import urljoin

import structlog

from ledgerline.core.errors import UnavailableError
from ledgerline.core.runtime import Runtime
from ledgerline.modules.accounts.models import Team
from ledgerline.modules.calls.models import Call, CallLeg, CallState, LegRole, LegStatus
from ledgerline.modules.calls.schemas import CallRegionResponse, CallRegionsResponse
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.voice.protocol import CallPlan, Dial, LegPlan, Room, VoiceEngine

logger = structlog.get_logger()


def get_engine(runtime: Runtime) -> VoiceEngine:
    if runtime.providers.voice is None:
        raise UnavailableError(
            "calling_not_connected", "Calling is not connected. Ask your administrator."
        )
    return runtime.providers.voice


def describe_regions(runtime: Runtime, team: Team) -> CallRegionsResponse:
    if runtime.providers.voice is None:
        return CallRegionsResponse(items=[], default_region=None)
    regions = list(map(CallRegionResponse.model_validate, runtime.providers.voice.list_regions()))
    for region in regions:
        region.probe_url = urljoin(runtime.settings.public_url, region.probe_url)
    return CallRegionsResponse(items=regions, default_region=choose_region(runtime, team, {}))


def choose_region(runtime: Runtime, team: Team, latencies_ms: Mapping[str, float]) -> str:
    region_ids = [region.id for region in get_engine(runtime).list_regions()]
    if measured_ids := [region_id for region_id in region_ids if region_id in latencies_ms]:
        return min(measured_ids, key=latencies_ms.__getitem__)
    return team.region_default if team.region_default in region_ids else region_ids[0]


def build_plan(call: Call) -> CallPlan:
    is_ringing = call.state in (CallState.RINGING, CallState.TRANSFERRING) and any(
        leg.status is LegStatus.RINGING for leg in call.legs
    )
    return CallPlan(
        call_id=call.id,
        region=call.region,
        version=call.version,
        legs=tuple(_build_leg_plan(call, leg) for leg in call.live_legs),
        recording_mode=call.recording_mode,
        plays_ringback=is_ringing,
    )


def send_plan(runtime: Runtime, plan: CallPlan) -> ProviderError | None:
    """Return the error instead of raising it, since the periodic check sends the plan again."""
    try:
        get_engine(runtime).apply_plan(plan)
    except ProviderError as error:
        logger.warning("call_plan_failed", call_id=str(plan.call_id), error=str(error))
        return error
    return None


def _build_leg_plan(call: Call, leg: CallLeg) -> LegPlan:
    if leg.role is LegRole.CELL:
        room = Room.SCREENING
    else:
        room = Room.HOLD if leg.side is call.held_side else Room.CONVERSATION
    return LegPlan(
        id=leg.id,
        kind=leg.kind,
        side=leg.side,
        room=room,
        is_muted=leg.is_muted,
        is_connected=leg.is_answered,
        dial=Dial(call.business_number, leg.dialed_number) if leg.dialed_number else None,
    )
