from pydantic import Field

from ledgerline.core.schemas import ApiModel, DisplayName


class SsoStatusResponse(ApiModel):
    is_available: bool


class StartSsoResponse(ApiModel):
    authorization_url: str
    return_url: str = Field(description="Where the browser ends, with `code` and `state`.")
    attempt_token: str = Field(description="Stays in the app, and never enters the browser.")


class CompleteSsoRequest(ApiModel):
    attempt_token: str = Field(max_length=2000, pattern=r"^[A-Za-z0-9_=-]+$")
    state: str = Field(max_length=200)
    code: str = Field(max_length=4000)
    device_name: DisplayName | None = None
