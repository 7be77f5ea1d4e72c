import re
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from ledgerline.core.events import EventPayload
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.receptionist.models import ReceptionistMessageStatus, Urgency

MAX_QUESTION_COUNT = 6
VARIABLE_PATTERN = re.compile(r"\{(advisor_name|firm_name)\}")


def _validate_variables(text: str) -> str:
    if re.search(r"[{}]", VARIABLE_PATTERN.sub("", text)):
        raise ValueError("Only {advisor_name} and {firm_name} can go in braces.")
    return text


Greeting = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=400),
    AfterValidator(_validate_variables),
]
Question = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=160),
    AfterValidator(_validate_variables),
]


class ReceptionistScript(ApiModel):
    greeting: Greeting
    questions: list[Question] = Field(min_length=1, max_length=MAX_QUESTION_COUNT)


class ReceptionistSettingsResponse(ReceptionistScript):
    disclosure: str = Field(description="Spoken after the greeting. It cannot be changed.")
    is_speech_connected: bool
    is_transcription_connected: bool


class ReceptionistPreviewResponse(ApiModel):
    lines: list[str] = Field(description="What a caller to the admin's own number hears.")
    audio_url: str | None = Field(description="A data URL. Null without a speech service.")
    duration_ms: int


class ReceptionistMessageResponse(ApiModel):
    id: UUID
    call_id: UUID
    status: ReceptionistMessageStatus
    caller_number: str | None
    caller_name: str | None
    reason: str
    callback_number: str | None
    urgency: Urgency
    handled: bool
    received_at: datetime
    version: int


class SetHandledRequest(ApiModel):
    handled: bool


class ReceptionistMessageEvent(EventPayload):
    type: Literal["receptionist.message"] = "receptionist.message"
    message: ReceptionistMessageResponse
