from ledgerline.core.business_hours import BusinessHours
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.accounts.schemas import TimezoneName


class TeamHoursRequest(ApiModel):
    business_hours: BusinessHours
    timezone: TimezoneName
