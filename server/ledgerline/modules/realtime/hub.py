"""Fans each team's events out to the sockets of one API process.

A Redis signal carries a commit's events. They are delivered only if they continue the team's
sequence; otherwise MySQL is read. So a lost or late signal never drops or reorders an event.
"""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy.exc import SQLAlchemyError

from ledgerline.core import events
from ledgerline.core.events import TeamEvent
from ledgerline.core.runtime import Runtime

POLL_INTERVAL_SECONDS = 2
READ_BATCH_SIZE = 500
MAX_QUEUED_EVENTS = 1000

logger = structlog.get_logger()


@dataclass(eq=False)
class Subscription:
    user_id: UUID
    # The queue receives every later event; earlier ones are the subscriber's to read.
    start_sequence: int
    queue: asyncio.Queue[TeamEvent] = field(
        default_factory=lambda: asyncio.Queue(MAX_QUEUED_EVENTS)
    )
    # Set when the client reads too slowly. It then reconnects and resumes from MySQL.
    has_overflowed: bool = False

    def offer_event(self, event: TeamEvent) -> None:
        if event.sequence <= self.start_sequence or not event.is_visible_to(self.user_id):
            return
        if self.queue.full():
            self.has_overflowed = True
        elif not self.has_overflowed:
            self.queue.put_nowait(event)


@dataclass
class TeamFeed:
    last_sequence: int
    subscriptions: set[Subscription] = field(default_factory=set)
    is_behind: asyncio.Event = field(default_factory=asyncio.Event)
    reader: asyncio.Task[None] | None = None

    def deliver_events(self, batch: Sequence[TeamEvent]) -> None:
        """Skip the events of `batch` that were delivered, and wake the reader at a gap."""
        for event in batch:
            if event.sequence > self.last_sequence + 1:
                self.is_behind.set()
            elif event.sequence == self.last_sequence + 1:
                self.last_sequence = event.sequence
                for subscription in self.subscriptions:
                    subscription.offer_event(event)


class EventHub:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._feeds: dict[UUID, TeamFeed] = {}

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        tasks = [asyncio.create_task(self._follow_signals()), asyncio.create_task(self._poll())]
        try:
            yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.gather(*tasks, return_exceptions=True)

    @asynccontextmanager
    async def subscribe(self, team_id: UUID, user_id: UUID) -> AsyncIterator[Subscription]:
        last_sequence = (await asyncio.to_thread(self._get_last_sequences, [team_id]))[team_id]
        feed = self._feeds.setdefault(team_id, TeamFeed(last_sequence))
        feed.reader = feed.reader or asyncio.create_task(self._read_feed(team_id, feed))
        feed.is_behind.set()
        subscription = Subscription(user_id, max(feed.last_sequence, last_sequence))
        feed.subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            feed.subscriptions.remove(subscription)
            if not feed.subscriptions:
                feed.reader.cancel()
                del self._feeds[team_id]

    async def _read_feed(self, team_id: UUID, feed: TeamFeed) -> None:
        while await feed.is_behind.wait():
            feed.is_behind.clear()
            try:
                batch = await asyncio.to_thread(self._read_events, team_id, feed.last_sequence)
            except SQLAlchemyError as error:
                logger.warning("event_read_failed", error=str(error))
                continue
            feed.deliver_events(batch)
            if len(batch) == READ_BATCH_SIZE:
                feed.is_behind.set()

    async def _follow_signals(self) -> None:
        while True:
            try:
                async with (
                    Redis.from_url(self._runtime.settings.redis_url, socket_timeout=None) as redis,
                    redis.pubsub(ignore_subscribe_messages=True) as signals,
                ):
                    await signals.subscribe(self._runtime.event_channel)
                    async for signal in signals.listen():
                        team_id, batch = events.decode_signal(signal["data"])
                        if feed := self._feeds.get(team_id):
                            feed.deliver_events(batch)
            except (RedisError, OSError) as error:
                logger.warning("event_signals_interrupted", error=str(error))
                await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def _poll(self) -> None:
        while True:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            if not self._feeds:
                continue
            try:
                sequences = await asyncio.to_thread(self._get_last_sequences, list(self._feeds))
            except SQLAlchemyError as error:
                logger.warning("event_poll_failed", error=str(error))
                continue
            for team_id, last_sequence in sequences.items():
                feed = self._feeds.get(team_id)
                if feed and feed.last_sequence < last_sequence:
                    feed.is_behind.set()

    def _get_last_sequences(self, team_ids: Sequence[UUID]) -> dict[UUID, int]:
        with self._runtime.read() as transaction:
            return events.get_last_sequences(transaction.connection, team_ids)

    def _read_events(self, team_id: UUID, after: int) -> list[TeamEvent]:
        with self._runtime.read() as transaction:
            return events.read_events(
                transaction.connection, team_id, after=after, limit=READ_BATCH_SIZE
            )
