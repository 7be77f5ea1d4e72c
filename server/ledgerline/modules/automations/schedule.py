"""When an automation is due. Sending and the preview share these functions."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from ledgerline.modules.automations.models import AutomationRule, AutomationType
from ledgerline.modules.contacts.models import Contact

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class DailySchedule:
    # HH:MM.
    send_time: str
    timezone: str

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.timezone)).date()

    def get_send_instant(self, day: date) -> datetime:
        """Return a repeated time's first occurrence. A skipped time moves by the clock change.

        It moves later, unless that would be on the next date.
        """
        local_time = datetime.combine(
            day, time.fromisoformat(self.send_time), ZoneInfo(self.timezone)
        )
        instant = local_time.astimezone(UTC)
        if self.get_local_date(instant) > day:
            return local_time.replace(fold=1).astimezone(UTC)
        return instant

    def has_send_time_passed(self, now: datetime) -> bool:
        return self.get_send_instant(self.get_local_date(now)) <= now

    def get_next_run_date(self, now: datetime, last_run_on: date | None) -> date:
        """Return today unless it has had its run. A date that was missed is never made up."""
        today = self.get_local_date(now)
        return today if last_run_on is None else max(today, last_run_on + ONE_DAY)

    def is_run_due(self, now: datetime, last_run_on: date | None) -> bool:
        return self.get_send_instant(self.get_next_run_date(now, last_run_on)) <= now

    def get_first_date_after(self, start: datetime, interval_days: int) -> date:
        """Return the first date whose send time is at least `interval_days` after `start`."""
        local_start = start.astimezone(ZoneInfo(self.timezone))
        day = local_start.date() + timedelta(days=interval_days)
        # Compared by the minute, so that a run's own seconds do not add a day to each interval.
        return day if local_start.strftime("%H:%M") <= self.send_time else day + ONE_DAY


def get_next_occurrence(original_date: date, first_date: date) -> date:
    """Return the first anniversary on or after `first_date`. February 29 falls back to the 28th."""
    year = max(first_date.year, original_date.year + 1)
    occurrence: date = original_date + relativedelta(year=year)
    if occurrence < first_date:
        occurrence = original_date + relativedelta(year=year + 1)
    return occurrence


def get_next_send_date(
    rule: AutomationRule, schedule: DailySchedule, contact: Contact, first_date: date
) -> date | None:
    """Return the first date from `first_date` on which the enabled `rule` texts `contact`."""
    if not contact.can_be_messaged or rule.enabled_at is None:
        return None
    if rule.type is AutomationType.BIRTHDAY and contact.birthday:
        return get_next_occurrence(contact.birthday, first_date)
    if rule.type is AutomationType.ANNIVERSARY and contact.anniversary:
        return get_next_occurrence(contact.anniversary, first_date)
    if rule.type is AutomationType.CHECK_IN and rule.interval_days:
        start = contact.last_contact_at or max(rule.enabled_at, contact.created_at)
        return max(schedule.get_first_date_after(start, rule.interval_days), first_date)
    return None
