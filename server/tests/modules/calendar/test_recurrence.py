from datetime import date, datetime, time, timedelta

from dateutil.rrule import rrulestr
from hypothesis import given, settings
from hypothesis import strategies as st

from ledgerline.modules.calendar.recurrence import WorkLimit, expand_rule, parse_rule

# Each matches some date, since dateutil searches to the year 9999 for one that does not.
PATTERNS = [
    "FREQ=DAILY",
    "FREQ=DAILY;BYMONTH=1,7",
    "FREQ=WEEKLY",
    "FREQ=WEEKLY;BYDAY=SU,TU,SA",
    "FREQ=WEEKLY;BYDAY=SU,TU;WKST=SU",
    "FREQ=MONTHLY",
    "FREQ=MONTHLY;BYMONTHDAY=1,31,-2",
    "FREQ=MONTHLY;BYDAY=2TU,-1FR",
    "FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1,-1",
    "FREQ=YEARLY",
    "FREQ=YEARLY;BYMONTH=3,11;BYDAY=-1SU",
    "FREQ=YEARLY;BYMONTH=11;BYDAY=TH;BYSETPOS=4",
    "FREQ=YEARLY;BYDAY=20MO,-3WE",
    "FREQ=YEARLY;BYYEARDAY=100,-1",
    "FREQ=YEARLY;BYWEEKNO=1,20,-1;BYDAY=MO,SU",
    "FREQ=YEARLY;BYWEEKNO=2,-3;BYDAY=FR,SU;WKST=SU",
    "FREQ=DAILY;BYHOUR=9,14;BYMINUTE=0,30",
    "FREQ=MONTHLY;BYDAY=MO;BYHOUR=9,14;BYSETPOS=2,-1",
    "FREQ=HOURLY;BYMONTHDAY=1",
    "FREQ=HOURLY;BYMONTHDAY=1;BYHOUR=8,9,10,11;BYMINUTE=15,45",
]


@settings(derandomize=True, deadline=None, max_examples=400)
@given(
    pattern=st.sampled_from(PATTERNS),
    interval=st.integers(1, 4),
    count=st.none() | st.integers(1, 200),
    first_date=st.dates(date(2019, 1, 1), date(2028, 1, 1)),
    from_date=st.dates(date(2026, 1, 1), date(2028, 1, 1)),
)
def test_expansion_agrees_with_dateutil(pattern, interval, count, first_date, from_date):
    text = f"{pattern};INTERVAL={interval}" + (f";COUNT={count}" if count else "")
    start, from_time = (
        datetime.combine(first_date, time(9, 30)),
        datetime.combine(from_date, time()),
    )
    to_time = from_time + timedelta(days=455, seconds=-1)

    wall_times = expand_rule(parse_rule(text, start), from_date, to_time.date(), WorkLimit())

    expected_times = rrulestr(text, dtstart=start).between(from_time, to_time, inc=True)
    assert list(wall_times) == expected_times
