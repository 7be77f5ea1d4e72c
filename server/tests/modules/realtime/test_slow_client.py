import asyncio
import json
from dataclasses import dataclass

import pytest
from fastapi import status

from ledgerline.core.events import PendingEvent
from ledgerline.modules.realtime import hub
from ledgerline.modules.realtime.stream import EventStream

QUEUE_SIZE = 10
EVENT_COUNT = 3 * QUEUE_SIZE


class StalledSocket:
    """Takes the first frame, and blocks on the next until `is_writable` is set."""

    def __init__(self):
        self.frames = []
        self.close_code = None
        self.is_connected = asyncio.Event()
        self.is_writable = asyncio.Event()

    async def send_text(self, text):
        if self.is_connected.is_set():
            await self.is_writable.wait()
        self.frames.append(json.loads(text))
        self.is_connected.set()

    async def close(self, code):
        self.close_code = code


@dataclass
class Outcome:
    received_sequences: list[int]
    stalled_queue_size: int
    stalled_socket: StalledSocket


def publish_event(runtime, team_id):
    with runtime.begin() as transaction:
        transaction.pending_events[team_id].append(PendingEvent("{}", None))


@pytest.fixture
def outcome(runtime, advisor, monkeypatch):
    """Publishes events to a reader, a subscription that is never read, and a stalled socket."""
    monkeypatch.setattr(hub, "MAX_QUEUED_EVENTS", QUEUE_SIZE)
    team_id, user_id = advisor.user.team_id, advisor.user.id
    token = advisor.headers["Authorization"].removeprefix("Bearer ")

    async def publish_events():
        event_hub, socket = hub.EventHub(runtime), StalledSocket()
        async with (
            event_hub.run(),
            event_hub.subscribe(team_id, user_id) as reader,
            event_hub.subscribe(team_id, user_id) as stalled,
        ):
            stream = EventStream(socket, runtime, event_hub, token)
            sender = asyncio.create_task(stream.send_events(None))
            await socket.is_connected.wait()
            sequences = []
            for _ in range(EVENT_COUNT):
                publish_event(runtime, team_id)
                sequences.append((await reader.queue.get()).sequence - reader.start_sequence)
            socket.is_writable.set()
            await sender
            return Outcome(sequences, stalled.queue.qsize(), socket)

    return asyncio.run(publish_events())


def test_other_client_receives_every_event(outcome):
    assert outcome.received_sequences == list(range(1, EVENT_COUNT + 1))


def test_queue_stops_growing_at_its_limit(outcome):
    assert outcome.stalled_queue_size == QUEUE_SIZE


def test_slow_client_is_told_to_reconnect(outcome):
    assert outcome.stalled_socket.close_code == status.WS_1013_TRY_AGAIN_LATER
