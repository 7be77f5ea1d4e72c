from datetime import datetime

from pydantic import Field

from ledgerline.core.schemas import ApiModel


class RequestCellCodeRequest(ApiModel):
    phone: str = Field(max_length=40, examples=["+19175550199"])


class CellCodeResponse(ApiModel):
    phone: str
    expires_at: datetime


class VerifyCellNumberRequest(ApiModel):
    code: str = Field(pattern=r"^[0-9]{6}$", examples=["123456"])
