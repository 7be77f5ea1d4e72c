from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from ledgerline.core.events import EventPayload
from ledgerline.core.phone_numbers import TypedPhoneNumber
from ledgerline.core.schemas import ApiModel, Instant
from ledgerline.modules.calls.models import (
    CallDirection,
    CallState,
    LegStatus,
    SummaryBadge,
    TransferKind,
)
from ledgerline.providers.voice.events import EndReason
from ledgerline.providers.voice.protocol import LegKind

WITHHELD_CALLER_NAME = "Unknown caller"

OfferSdp = Annotated[
    str,
    Field(
        min_length=1,
        max_length=30_000,
        description="An audio offer with its ICE candidates; candidates are not trickled.",
    ),
]


class CallFilter(StrEnum):
    ALL = "all"
    MISSED = "missed"
    INCOMING = "incoming"
    OUTGOING = "outgoing"
    RECORDED = "recorded"
    RECEPTIONIST = "receptionist"
    TO_REVIEW = "to_review"


class RecordingStatus(StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    # The call ended, or the engine failed, before any audio was captured.
    EMPTY = "empty"


class CallLegResponse(ApiModel):
    # `phone` after Move to cell.
    kind: LegKind
    status: LegStatus
    is_muted: bool
    end_reason: EndReason | None


class CallTransferResponse(ApiModel):
    """`status` is `connected` during a warm transfer's consultation, and `ended` if it failed."""

    kind: TransferKind
    status: LegStatus
    end_reason: EndReason | None
    from_user_id: UUID
    from_name: str
    to_user_id: UUID
    to_name: str


class CallResponse(ApiModel):
    """A call as one user sees it. It is live while `endedAt` is null."""

    id: UUID
    team_id: UUID
    user_id: UUID
    direction: CallDirection
    state: CallState
    region: str
    started_at: datetime
    answered_at: datetime | None
    ended_at: datetime | None
    end_reason: EndReason | None
    contact_id: UUID | None = Field(description="Null unless the contact is this user's own.")
    teammate_id: UUID | None = Field(description="The other party of an internal call.")
    remote_name: str | None
    remote_number: str | None
    is_incoming: bool = Field(description="Whether this user was called or was transferred to.")
    is_missed: bool
    is_unseen: bool = Field(description="Whether it counts towards the missed badge.")
    is_answered_by_receptionist: bool
    own_leg: CallLegResponse | None = Field(
        description="This user's connection: the app rings while its status is `ringing`, and "
        "leaves the call when it is `ended`. Null if the receptionist answered at once."
    )
    is_held_by_other_party: bool
    transfer: CallTransferResponse | None = Field(
        description="The transfer in progress, or the last one if it failed."
    )
    transferred_to_user_id: UUID | None
    transferred_to_name: str | None
    cell_leg: CallLegResponse | None = Field(
        description="This user's cell while it rings, or after it did not take the call."
    )
    moved_to_cell: bool
    is_recording: bool
    recording_url: str | None = Field(
        description="The recording's path in this API, once this user can play it."
    )
    recording_status: RecordingStatus | None = Field(
        description="Null if there is no recording that this user may play."
    )
    summary_badge: SummaryBadge | None
    version: int

    @property
    def remote_label(self) -> str:
        return self.remote_name or self.remote_number or WITHHELD_CALLER_NAME


class CallStateEvent(EventPayload):
    type: Literal["call.state"] = "call.state"
    call: CallResponse


class CallConnectionResponse(ApiModel):
    call: CallResponse
    answer_sdp: str


class LiveCallsResponse(ApiModel):
    items: list[CallResponse]


class MissedCallCountResponse(ApiModel):
    missed_count: int


class MarkCallsSeenRequest(ApiModel):
    # The start of the newest call on screen, so that a later call stays unseen.
    up_to: Instant | None = None


class PlaceCallRequest(ApiModel):
    id: UUID
    phone: TypedPhoneNumber | None = None
    teammate_id: UUID | None = None
    offer_sdp: OfferSdp
    latencies_ms: dict[str, Annotated[float, Field(ge=0, allow_inf_nan=False)]] = Field(
        default_factory=dict, max_length=50, description="Round-trip times by region id."
    )

    @model_validator(mode="after")
    def require_one_callee(self) -> Self:
        if (self.phone is None) == (self.teammate_id is None):
            raise ValueError("Choose a number or a teammate to call.")
        return self


class ConnectCallRequest(ApiModel):
    offer_sdp: OfferSdp


class CallToggleRequest(ApiModel):
    is_on: bool


class SendDigitsRequest(ApiModel):
    digits: str = Field(pattern=r"^[0-9*#]{1,32}$", examples=["1"])


class StartTransferRequest(ApiModel):
    teammate_id: UUID
    kind: TransferKind


class IceServerResponse(ApiModel):
    urls: list[str]
    username: str | None
    credential: str | None


class CallRegionResponse(ApiModel):
    id: str
    name: str
    probe_url: str = Field(description="Responds to a GET without a token, for timing.")
    ice_servers: list[IceServerResponse]


class CallRegionsResponse(ApiModel):
    """`items` is empty if calling is not set up."""

    items: list[CallRegionResponse]
    default_region: str | None


class RecordingResponse(ApiModel):
    url: str = Field(description="An expiring link that needs no token and serves byte ranges.")
    content_type: str
    duration_ms: int
    waveform: list[float]
    archived_at: datetime | None
