from tests.support.accounts import get_json

FEED_URL = "https://calendar.example.com/private-4f9a/basic.ics"
WEEK = {"start": "2027-01-10T05:00:00Z", "end": "2027-01-17T05:00:00Z"}


def build_event(*lines, uid="event"):
    return "\r\n".join(["BEGIN:VEVENT", f"UID:{uid}", *lines, "END:VEVENT"])


def build_feed(*components):
    return "\r\n".join(["BEGIN:VCALENDAR", "VERSION:2.0", *components, "END:VCALENDAR", ""])


def build_meeting(start="1500", end="1600", *lines, title="Becker annual review"):
    """Return an event on the test clock's day, between two UTC times."""
    times = (f"DTSTART:20270113T{start}00Z", f"DTEND:20270113T{end}00Z")
    return build_event(*times, f"SUMMARY:{title}", *lines, uid=start)


def publish_feed(runtime, *components, url=FEED_URL):
    runtime.providers.calendar_feeds.publish_feed(url, build_feed(*components))


def connect_calendar(member, *components):
    publish_feed(member.runtime, *components)
    return get_json(member.put("/calendar/connection", json={"url": FEED_URL}))["connection"]
