"""What one socket receives: the events that it missed, then live ones."""

import asyncio
from typing import Literal

import structlog
from fastapi import WebSocket, status
from sqlalchemy.exc import SQLAlchemyError

from ledgerline.core.actor import Actor
from ledgerline.core.errors import UnauthorizedError
from ledgerline.core.events import TeamEvent, read_user_events
from ledgerline.core.runtime import Runtime
from ledgerline.modules.auth.schemas import SessionRevokedEvent
from ledgerline.modules.auth.sessions import authenticate_token
from ledgerline.modules.realtime.hub import EventHub, Subscription
from ledgerline.modules.realtime.schemas import ControlFrame

HEARTBEAT_INTERVAL_SECONDS = 20
REAUTHENTICATION_INTERVAL_SECONDS = 3600
# Refetching is cheaper than replaying more than this.
MAX_REPLAYED_EVENTS = 20_000
REPLAY_BATCH_SIZE = 1000
UNAUTHORIZED_CLOSE_CODE = 4401

_SESSION_REVOKED_PAYLOAD = SessionRevokedEvent().model_dump_json()

logger = structlog.get_logger()


class EventStream:
    def __init__(self, socket: WebSocket, runtime: Runtime, hub: EventHub, token: str) -> None:
        self._socket = socket
        self._runtime = runtime
        self._hub = hub
        self._token = token
        self._last_sequence = 0

    async def send_events(self, after: int | None) -> None:
        try:
            actor = await self._authenticate()
            async with self._hub.subscribe(actor.team_id, actor.user_id) as subscription:
                # A revocation between the first check and the subscription would go unnoticed.
                await self._authenticate()
                self._last_sequence = subscription.start_sequence
                has_resumed = after is not None and await self._replay_events(actor, after)
                await self._send_control_frame("ready" if has_resumed else "reset")
                await self._send_live_events(subscription)
        except UnauthorizedError:
            await self._socket.close(UNAUTHORIZED_CLOSE_CODE)
        except SQLAlchemyError as error:
            logger.warning("event_stream_failed", error=str(error))
            await self._socket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            await self._socket.close(status.WS_1013_TRY_AGAIN_LATER)

    async def _replay_events(self, actor: Actor, after: int) -> bool:
        """Return False if the events after `after` are no longer all stored."""
        if not 0 <= self._last_sequence - after <= MAX_REPLAYED_EVENTS:
            return False
        while after < self._last_sequence:
            through = min(after + REPLAY_BATCH_SIZE, self._last_sequence)
            batch = await asyncio.to_thread(self._read_missed_events, actor, after, through)
            if batch is None:
                return False
            for event in batch:
                await self._send_event(event)
            after = through
        return True

    def _read_missed_events(self, actor: Actor, after: int, through: int) -> list[TeamEvent] | None:
        with self._runtime.read() as transaction:
            return read_user_events(
                transaction.connection, actor.team_id, actor.user_id, after=after, through=through
            )

    async def _send_live_events(self, subscription: Subscription) -> None:
        loop = asyncio.get_running_loop()
        authenticated_time = loop.time()
        while not subscription.has_overflowed:
            if loop.time() - authenticated_time > REAUTHENTICATION_INTERVAL_SECONDS:
                await self._authenticate()
                authenticated_time = loop.time()
            try:
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    event = await subscription.queue.get()
            except TimeoutError:
                await self._send_control_frame("heartbeat")
                continue
            if event.payload == _SESSION_REVOKED_PAYLOAD:
                await self._authenticate()
            await self._send_event(event)
            self._last_sequence = event.sequence

    async def _send_event(self, event: TeamEvent) -> None:
        # The stored payload is already JSON; parsing it for each socket would be wasted work.
        await self._socket.send_text(
            f'{{"kind":"event","id":{event.sequence},"event":{event.payload}}}'
        )

    async def _send_control_frame(self, kind: Literal["ready", "reset", "heartbeat"]) -> None:
        frame = ControlFrame(kind=kind, id=self._last_sequence)
        await self._socket.send_text(frame.model_dump_json())

    async def _authenticate(self) -> Actor:
        def read_actor() -> Actor:
            with self._runtime.read() as transaction:
                return authenticate_token(transaction, self._token)

        return await asyncio.to_thread(read_actor)
