import asyncio
from uuid import uuid4

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.voice import events
from ledgerline.providers.voice.janus.reporter import EventReporter

CALL_ID = uuid4()
AUDIO = events.AudioRecorded(CALL_ID, 0, {})
ANSWER = events.PhoneAnswered(CALL_ID, uuid4())
HANG_UP = events.PhoneEnded(CALL_ID, uuid4(), events.EndReason.HUNG_UP)
CLOSE = events.CallClosed(CALL_ID)


def deliver_events(reported_events, *, failing_once):
    """Return the events in the order in which they were handled successfully."""
    handled_events, failing_events = [], [failing_once]

    def handle_event(event):
        if event in failing_events:
            failing_events.remove(event)
            raise ProviderError("unavailable")
        handled_events.append(event)

    async def report_events():
        reporter = EventReporter(handle_event)
        for event in reported_events:
            reporter.report(event)
        await reporter.wait_until_idle(30)

    asyncio.run(report_events())
    return handled_events


def test_failed_event_is_retried_before_the_next():
    assert deliver_events([ANSWER, HANG_UP], failing_once=ANSWER) == [ANSWER, HANG_UP]


def test_storage_failure_delays_the_close_but_not_the_hang_up():
    assert deliver_events([AUDIO, HANG_UP, CLOSE], failing_once=AUDIO) == [HANG_UP, AUDIO, CLOSE]
