from datetime import datetime

from ledgerline.core.one_time_codes import OneTimeCode
from ledgerline.core.phone_numbers import TypedPhoneNumber
from ledgerline.core.schemas import ApiModel


class RequestCellCodeRequest(ApiModel):
    phone: TypedPhoneNumber


class CellCodeResponse(ApiModel):
    phone: str
    expires_at: datetime


class VerifyCellNumberRequest(ApiModel):
    code: OneTimeCode
