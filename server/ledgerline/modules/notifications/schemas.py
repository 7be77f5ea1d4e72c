from pydantic import Field

from ledgerline.core.schemas import ApiModel
from ledgerline.modules.notifications.models import MAX_TOKEN_LENGTH, NotificationKind, PushType
from ledgerline.providers.push.protocol import PushPlatform


class RegisterPushTokenRequest(ApiModel):
    type: PushType
    platform: PushPlatform
    token: str = Field(min_length=1, max_length=MAX_TOKEN_LENGTH, pattern=r"^[!-~]+$")


class NotificationPreferences(ApiModel):
    muted_kinds: list[NotificationKind] = Field(max_length=len(NotificationKind))
    shows_message_text: bool
