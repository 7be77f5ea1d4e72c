"""Feeds whose events repeat weekly, so that any week is populated."""

# Each event is (weekdays, start, end, title, location). Without times it lasts all day.
EVENTS_BY_FIRST_NAME = {
    "alex": [
        ("MO,TU,TH,FR", "0830", "0900", "Morning huddle", "Conference room"),
        ("MO", "1100", "1200", "Reyes rollover review", "Video"),
        ("MO", "1500", "1600", "New client: Helen Brandt", "Office"),
        ("TU", "0930", "1100", "Portfolio rebalancing", ""),
        ("TU", "1030", "1130", "Custodian check-in", "Phone"),
        ("TU", "1400", "1530", "Hughes estate plan", "Office"),
        ("WE", "1000", "1100", "Becker annual review", "Office"),
        ("WE", "1200", "1300", "Lunch with Priya Nair", ""),
        ("WE", "1400", "1530", "Investment committee", "Video"),
        ("TH", "1000", "1130", "Tax-loss harvesting", ""),
        ("TH", "1400", "1500", "Margaret Okafor, 1099s", "Office"),
        ("FR", "", "", "Attestations due", ""),
        ("FR", "1300", "1400", "Compliance training", "Video"),
        ("SA", "1000", "1200", "Retirement workshop", "Harbor Library"),
        ("SU", "1000", "1100", "Plan the week", ""),
        ("SU", "1230", "1400", "Lunch with the Beckers", "Pier 17"),
    ],
    "jordan": [
        ("MO,WE,FR,SU", "0900", "1030", "Client onboarding", "Office"),
        ("MO,WE,TH,SU", "1300", "1530", "Financial plan drafts", ""),
        ("TU,TH,SA", "1000", "1200", "Prospect meetings", "Video"),
    ],
    "sofia": [
        ("MO,TU,WE,TH,FR", "0830", "1000", "Trade surveillance", ""),
        ("WE,FR", "1400", "1530", "Audit preparation", "Video"),
    ],
    "marcus": [("TU,WE,TH", "1100", "1600", "Client visits", "Westchester")],
    "renee": [("MO,WE,FR", "0930", "1130", "Account transfers", "")],
}


def get_sample_url(first_name: str) -> str:
    return f"https://calendar.example.com/{first_name}.ics"


def _format_event(weekdays: str, start: str, end: str, title: str, location: str) -> str:
    times = ["DTSTART;VALUE=DATE:20240105", "TRANSP:TRANSPARENT"]
    if start:
        times = [
            f"DTSTART;TZID=America/New_York:20240105T{start}00",
            f"DTEND;TZID=America/New_York:20240105T{end}00",
        ]
    details = [f"UID:{title}", f"SUMMARY:{title}", f"LOCATION:{location}"]
    if location == "Video":
        details.append("DESCRIPTION:Join at https://meet.example.com/harbor-point")
    rule = f"RRULE:FREQ=WEEKLY;BYDAY={weekdays}"
    return "\r\n".join(["BEGIN:VEVENT", *times, rule, *details, "END:VEVENT"])


SAMPLE_FEEDS = {
    get_sample_url(first_name): "\r\n".join(
        ["BEGIN:VCALENDAR", *(_format_event(*event) for event in events), "END:VCALENDAR"]
    )
    for first_name, events in EVENTS_BY_FIRST_NAME.items()
}
