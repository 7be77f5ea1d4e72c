from datetime import datetime
from typing import Literal
from uuid import UUID

from ledgerline.core.events import EventPayload
from ledgerline.core.one_time_codes import OneTimeCode
from ledgerline.core.schemas import ApiModel, DisplayName
from ledgerline.modules.accounts.schemas import EmailAddress, UserResponse


class RequestCodeRequest(ApiModel):
    email: EmailAddress


class VerifyCodeRequest(ApiModel):
    email: EmailAddress
    code: OneTimeCode
    device_name: DisplayName | None = None


class SignInResponse(ApiModel):
    token: str
    user: UserResponse


class DeviceResponse(ApiModel):
    id: UUID
    name: str | None
    signed_in_at: datetime
    is_current: bool


class SessionRevokedEvent(EventPayload):
    """Makes each of the user's sockets check its own session again."""

    type: Literal["session.revoked"] = "session.revoked"
